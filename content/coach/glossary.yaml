# Musical terms. Each key lists the spellings of one term; the first is the one that is shown.
definitions:
  grave: very slow and solemn
  largo: slow and broad
  larghetto: fairly slow, a little quicker than largo
  lento: slow
  adagio: slow and at ease
  andante: at a walking pace
  andantino: usually a little quicker than a walking pace
  moderato: at a moderate speed
  allegretto: fairly quick, but lighter and slower than allegro
  allegro: quick and lively
  vivace, vivo: lively and fast
  presto: very fast
  prestissimo: as fast as possible
  accelerando, accel: gradually getting faster
  stringendo: pressing forward and getting faster
  ritardando, rit, ritard: gradually slowing down
  rallentando, rall: gradually slowing down
  ritenuto: held back at once
  allargando: getting slower and broader
  a tempo: back to the previous speed
  tempo primo: back to the opening speed
  rubato: with some give and take in the time
  meno mosso: slower
  piu mosso: faster
  con moto: with movement
  poco a poco: little by little
  molto: very, or much
  subito: suddenly
  sempre: always, or throughout
  simile: carry on in the same way
  staccato: short and detached, shown by a dot above or below the note
  staccatissimo: very short, shown by a small wedge
  legato: smooth and joined
  tenuto: held for its full length, shown by a short line above or below the note
  sostenuto: sustained, with full-length notes and an unhurried pace
  marcato: marked, with each note accented
  sforzando, sfz, sf: a sudden, strong accent on one note
  fortepiano, fp: loud, then soft at once
  fermata: a pause, so hold the note or rest until the conductor moves on
  caesura: a brief, complete silence, shown by two slanted lines
  dolce: sweetly
  cantabile: in a singing style
  espressivo: expressively
  maestoso: majestically
  leggiero, leggero: lightly
  pesante: heavily
  grazioso: gracefully
  giocoso: playfully
  scherzando: in a joking way
  agitato: agitated
  animato: animated
  tranquillo: calmly
  con brio: with spirit
  con fuoco: with fire
  morendo: dying away
  da capo, dc, d c: go back to the beginning
  dal segno, ds, d s, segno: go back to the sign, which looks like a crossed S with two dots
  coda: the ending section, which you jump to from the circle with a cross through it
  al fine: play on until the word Fine, and stop there
  tacet: do not play in this movement or section
  tutti: everyone plays
  soli: your section has the solo together
  divisi: the players on your part split the notes between them
  8va, ottava: play an octave higher than written
  ad lib, ad libitum: freely, as you choose
  attacca: go straight on to the next movement
  cadenza: a free passage for the soloist alone
  anacrusis, pickup: one or more notes before the first full bar
