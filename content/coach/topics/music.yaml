topics:
  - id: repertoire
    title: music to play
    keywords: >-
      repertoire, piece recommend, piece suggest, piece good, piece easy, song easy, song good, song
      learn, song play what, solo good, solo recommend, solo suggest, method book, etude, study
      book, piece next, piece play what, book use, book good, book recommend, song recommend, song
      suggest, concerto, sonata, piece which, song fun, music suggest, song which, solo which, piece
      fun, solo pick, solo choose, piece choose
    hints: >-
      piece, song, solo, book
    asks:
      - What pieces should I learn?
      - Can you recommend a solo?
      - What are some easy songs?
      - Which method book is good?
      - I need something new to play
      - Which studies should I work through?

  - id: listening
    title: players to listen to
    keywords: >-
      who listen, famous player, best player, great player, listen recommend, player listen, album,
      greatest, recording listen, famous, inspiration
    asks:
      - Who should I listen to?
      - Who are the best players?
      - Recommend some recordings
      - Name some famous soloists on my instrument

  - id: transposition
    title: transposition and concert pitch
    keywords: >-
      transpose, concertpitch, concert notename, written pitch, piano different note, piano same
      note, piano match, key instrument, instrument in notename, piano music, play along piano,
      sounding pitch, tuner different note, tuner show notename, play with guitar, piano clash
    hints: >-
      piano
    asks:
      - What is concert pitch?
      - How do I transpose?
      - Why is my C not the same as the piano's?
      - What key is my instrument in?
      - Can I play from piano music?
      - The tuner shows a different note from the one I play

  - id: clefs
    title: clefs
    keywords: >-
      clef, tenor clef, alto clef, treble bass
    asks:
      - Which clef do I read?
      - How do I learn tenor clef?
      - What is the difference between treble and bass clef parts?
      - How do I switch clefs?

  - id: sight-reading
    title: sight-reading
    isDominant: true
    keywords: >-
      sightread, read new music, first sight, never seen music, read faster, read ahead, unseen,
      read spot, never seen piece
    asks:
      - How do I get better at sight-reading?
      - I freeze when I get new music
      - How can I read faster?
      - I can't play things I have never seen

  - id: reading-notes
    title: reading music
    keywords: >-
      read music, note name, read note, ledger, line space, sheet music read, letter under, write
      letter, notation, cant read, learn note, note stave, write note
    hints: >-
      read, stave
    asks:
      - How do I read music?
      - I can't remember the note names
      - What are the notes on the lines and spaces?
      - I have to write the letters under the notes
      - How do I read ledger lines?

  - id: key-signatures
    title: key signatures
    keywords: >-
      key signature, accidental, circle fifth, order sharp, order flat, natural sign, what key
      piece, forget sharp, forget flat, sharp sign, flat sign, hashtag, what key song, many sharp,
      many flat, sharp and flat, miss sharp, miss flat
    asks:
      - How do key signatures work?
      - I keep forgetting the sharps and flats
      - How do I tell what key a piece is in?
      - What is the circle of fifths?
      - How long does an accidental last?

  - id: rhythm
    title: counting rhythms
    keywords: >-
      rhythm, dotted, triplet, syncopation, offbeat, off beat, count note, many beat, subdivide,
      count sixteenth, note value, note length, count eighth, long minim, tied note
    hints: >-
      count, beat, eighth, sixteenth, quarter, minim, semibreve
    asks:
      - How do I count this rhythm?
      - My rhythm is bad
      - How do triplets work?
      - How many beats is a dotted minim?
      - I don't understand syncopation
      - How do I count sixteenth notes?

  - id: time-signatures
    title: time signatures
    keywords: >-
      time signature, metersign, cut time, compound time, common time, meter, metre, alla breve, two
      number start
    asks:
      - What does 6/8 mean?
      - How do I count cut time?
      - What do the two numbers at the start mean?
      - How do I play in 7/8?

  - id: rushing
    title: keeping time
    keywords: >-
      rush, drag, metronome, speed up keep, keep time, steady tempo, steady beat, timing, behind
      beat, ahead beat, stay time, slow down keep, keep beat, always late, come early, pulse, get
      faster without, with click, ahead band, hold tempo, keep tempo
    hints: >-
      tempo, beat, late, early
    asks:
      - I keep speeding up
      - How do I stop rushing?
      - I am always behind the beat
      - How do I use a metronome?
      - I can't keep a steady tempo
      - My timing is off
      - The conductor says I drag

  - id: counting-rests
    title: counting rests
    keywords: >-
      count rest, lost rest, lose place, miss entry, come in wrong, bar rest, get lost, when come
      in, long rest, lose count, miss cue, lose track
    hints: >-
      rest, entry
    asks:
      - How do I count long rests?
      - I lose my place in band
      - I miss my entries
      - I never know when to come in

  - id: music-terms
    title: musical terms
    keywords: >-
      allegro, andante, adagio, largo, presto, moderato, fermata, coda, segno, da capo, ritardando,
      rit, rall, rallentando, accelerando, tenuto, marcato, italian, staccato mean, legato mean,
      repeat sign, tie slur difference, symbol, marking mean, dolce, rubato, cantabile, ds, dc, dot
      above, dot under, term
    asks:
      - What does allegro mean?
      - What is a fermata?
      - What does D.S. al coda mean?
      - What is the difference between a tie and a slur?
      - What do the Italian words mean?
      - What does this symbol mean?

  - id: theory
    title: music theory
    keywords: >-
      theory, enharmonic, semitone, half step, whole step, what chord, what interval, triad, major
      third, perfect fifth
    hints: >-
      chord, interval
    asks:
      - Do I need to learn music theory?
      - What is an interval?
      - What is a semitone?
      - How are chords built?
      - Are F sharp and G flat the same note?

  - id: scales
    title: scales
    keywords: >-
      scale, scale memorise, scale learn, scale why, scale practise, scale remember, scale fast,
      scale point, scale boring
    asks:
      - How should I practise scales?
      - Why do I have to play scales?
      - Which scale should I learn first?
      - I can't remember my scales
      - How do I learn all twelve majors?

  - id: minor-scales
    title: minor scales
    keywords: >-
      minor, minor scale, harmonic minor, melodic minor, relative minor, major minor
    asks:
      - What is the difference between harmonic and melodic minor?
      - How do minor scales work?
      - What is a relative minor?

  - id: chromatic
    title: the chromatic scale
    keywords: >-
      chromatic, chromatic scale, chromatic scale learn
    asks:
      - What is a chromatic scale?
      - How do I get my chromatic scale faster?

  - id: arpeggios
    title: arpeggios and leaps
    keywords: >-
      arpeggio, leap, big jump, wide interval, large interval, broken chord, octave jump, big
      interval, dominant seventh
    asks:
      - How do I practise arpeggios?
      - Big jumps are hard
      - How do I play wide intervals cleanly?

  - id: memorising
    title: playing from memory
    keywords: >-
      memorise, by heart, from memory, without music, memory, off book, remember piece, remember
      song
    asks:
      - How do I memorise a piece?
      - I have to play from memory
      - I forget the music without the page

  - id: ear-training
    title: training your ear
    keywords: >-
      ear training, by ear, tone deaf, perfect pitch, relative pitch, hear interval, solfege, cant
      hear outoftune, cant tell sharp, train ear, ear improve, ear better, recognise interval, sight
      sing, cant tell flat, hear difference, ear develop
    hints: >-
      ear, sing
    asks:
      - How do I train my ear?
      - I can't tell if I am sharp or flat
      - How do I play by ear?
      - Am I tone deaf?
      - How do I recognise intervals?

  - id: improvising
    title: improvising
    keywords: >-
      improvise, improv, jazz, blues, swing, pentatonic, chord change, make up solo, blues scale,
      jam session, lick, jazz solo, backing track, own solo, bebop
    asks:
      - How do I start improvising?
      - What is the blues scale?
      - How do I swing?
      - I have a solo in jazz band and only chord symbols
      - How do I make up my own solos?

  - id: ensemble
    title: playing with others
    keywords: >-
      blend, balance band, stick out, section intune, with other intune, follow conductor, match
      section, play with other, hear myself band, section outoftune, band outoftune, duet, chamber,
      watch conductor, band intune, section leader, together section, beating, person next, stand
      partner, chord intune
    hints: >-
      band, section, orchestra, ensemble, conductor, quartet, rehearsal
    asks:
      - How do I blend with my section?
      - I stick out in the band
      - How do I tune with other players?
      - How do I follow the conductor?
      - I can't hear myself in rehearsal
      - We clash when we play the same note
