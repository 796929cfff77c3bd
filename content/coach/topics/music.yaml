topics:
  - id: repertoire
    title: music to play
    keywords: >-
      repertoire, piece recommend, piece suggest, piece good, piece easy, song easy, song good, song
      learn, song play what, solo good, solo recommend, solo suggest, method book, etude, study
      book, piece next, piece play what, book use, book good, book recommend, song recommend, song
      suggest, concerto, sonata, piece which, song fun, music suggest, song which, solo which, piece
      fun, solo pick, solo choose, piece choose, mozart, strauss, weber, haydn, bach, talent show
      play, next book, first book, impressive, audition piece, piece level, play for recital, piece
      recital, film music, christmas song, piece beginner, song beginner, piece intermediate, piece
      advanced, solo contest pick, what piece, what song, what solo, what book, what music play,
      something new play, piece try, something fun play, sheet music find, duet recommend, pop song,
      music to play, showpiece, melody learn, jazz standard, melody nice
    hints: >-
      piece, song, solo, book
    asks:
      - What pieces should I learn?
      - Can you recommend a solo?
      - What are some easy songs?
      - Which method book is good?
      - I need something new to play
      - Which studies should I work through?
      - Mozart or Strauss for my recital?
      - What could I play at the talent show?
      - I have finished my first book, what is next?
      - Name something impressive but not too hard
      - What is standard for my level?
      - Any Christmas or film tunes I could try?
      - What should I play for my audition piece?
      - What are the classic works for my instrument?
      - What is a nice slow melody to learn?
      - Suggest a piece for me
      - What should my next solo be?
      - What are good tunes for a beginner?
      - I want something fun to play
      - What is a good showpiece?
      - Which concerto should I learn first?
      - What exercise books do you recommend?
      - Any jazz standards that are easy?

  - id: listening
    title: players to listen to
    keywords: >-
      who listen, famous player, best player, great player, listen recommend, player listen, album,
      greatest, recording listen, famous, inspiration, artist, legend, who best, record hear, listen
      to who, musician listen, youtube watch player, check out player, role model
    asks:
      - Who should I listen to?
      - Who are the best players?
      - Recommend some recordings
      - Name some famous soloists on my instrument
      - Which artists should I check out?
      - Who has the best sound?
      - Any good records to hear?
      - Who are the legends of my instrument?

  - id: transposition
    title: transposition and concert pitch
    keywords: >-
      transpose, concertpitch, concert notename, written pitch, piano different note, piano same
      note, instrument in notename, piano music, play along piano, sounding pitch, tuner different
      note, tuner show notename, play with guitar, piano clash, notename instrument why, organ,
      keyboard, band tune notename, tuner say notename play, note different other instrument, same
      note sound different, read part other instrument, horn in notename, part in notename, piano
      part, piano along, with piano, piano notename, what key is instrument, what key is my
      instrument
    hints: >-
      piano
    asks:
      - What is concert pitch?
      - How do I transpose?
      - Why is my C not the same as the piano's?
      - What key is my instrument in?
      - Can I play from piano music?
      - The tuner shows a different note from the one I play
      - Why does my note sound different from the flute's?
      - Why is it called a B flat instrument?
      - I want to play hymns with the organ
      - My friend plays keyboard and we clash on the same music
      - The part is for an instrument in another key
      - When the band tunes to B flat, what do I play?
      - The tuner says B flat when I play C

  - id: clefs
    title: clefs
    keywords: >-
      clef, tenor clef, alto clef, treble bass, treble part, treble, bass part read
    asks:
      - Which clef do I read?
      - How do I learn tenor clef?
      - What is the difference between treble and bass clef parts?
      - How do I switch clefs?
      - There is a strange K shaped sign at the start of the line
      - The brass band gave me treble parts
      - My music changes clef halfway
      - I only read bass clef

  - id: sight-reading
    title: sight-reading
    isDominant: true
    keywords: >-
      sightread, read new music, first sight, never seen music, read faster, read ahead, unseen,
      read spot, never seen piece, hand out new, hear before play, eye keep up, pick up part, play
      first time music, reading bad, read slow, reading improve
    asks:
      - How do I get better at sight-reading?
      - I freeze when I get new music
      - How can I read faster?
      - I can't play things I have never seen
      - I am lost when the conductor hands out something new
      - I need to hear it before I can play it
      - My eyes can't keep up with the music
      - How do people just pick up a part and play it?
      - How can I improve at reading new music?
      - I am slow at reading
      - I panic when given unseen music
      - What should I look at before sight-reading?

  - id: reading-notes
    title: reading music
    keywords: >-
      read music, note name, read note, ledger, line space, sheet music read, letter under, write
      letter, notation, cant read, learn note, note stave, write note, dot page, which line, work
      out note, rhyme, note on the stave, sheet music, name note, mnemonic, dots
    hints: >-
      read, stave
    asks:
      - How do I read music?
      - I can't remember the note names
      - What are the notes on the lines and spaces?
      - I have to write the letters under the notes
      - How do I read ledger lines?
      - The dots on the page mean nothing to me
      - Which line is which note?
      - It takes me ages to work out each note
      - Is there a rhyme for the lines?
      - I can't name the notes above the stave

  - id: key-signatures
    title: key signatures
    keywords: >-
      key signature, accidental, circle fifth, order sharp, order flat, natural sign, what key
      piece, forget sharp, forget flat, sharp sign, flat sign, hashtag, what key song, many sharp,
      many flat, sharp and flat, miss sharp, miss flat, sharp start line, flat start line, lots
      flat, lots sharp, sharp carry, forget notename, key change, what key in, tell key, natural
      mean, double sharp, double flat, sharps and flats
    asks:
      - How do key signatures work?
      - I keep forgetting the sharps and flats
      - How do I tell what key a piece is in?
      - What is the circle of fifths?
      - How long does an accidental last?
      - I forget to play the F sharps in G major
      - What are the sharps at the start of the line?
      - What does the little b in front of a note mean?
      - Pieces with lots of flats confuse me
      - Does a sharp carry through the bar?

  - id: rhythm
    title: counting rhythms
    keywords: >-
      rhythm, dotted, triplet, syncopation, offbeat, off beat, count note, many beat, subdivide,
      count sixteenth, note value, note length, count eighth, long minim, tied note, dot after note,
      note tail, tie count, three against two, counting, how count, polyrhythm, offbeat march, beat
      long note, rest long beat, swing count
    hints: >-
      count, beat, eighth, sixteenth, quarter, minim, semibreve
    asks:
      - How do I count this rhythm?
      - My rhythm is bad
      - How do triplets work?
      - How many beats is a dotted minim?
      - I don't understand syncopation
      - How do I count sixteenth notes?
      - I can't play the offbeats in marches
      - What does the dot after a note do?
      - How long is a note with two tails?
      - I can't work out how a bar should go
      - I have no sense of rhythm
      - How do I count ties across the bar line?
      - How do I play three against two?
      - I struggle with rhythms
      - How do I count dotted notes?
      - I always get the rhythm wrong
      - How do I subdivide?
      - How do I read tricky rhythms?
      - How long is a crotchet?
      - I can't get syncopated bars right
      - How do I improve my counting?

  - id: time-signatures
    title: time signatures
    keywords: >-
      time signature, metersign, cut time, compound time, common time, meter, metre, alla breve, two
      number start, beat in a bar, line through notename
    asks:
      - What does 6/8 mean?
      - How do I count cut time?
      - What do the two numbers at the start mean?
      - How do I play in 7/8?
      - What is the difference between 3/4 and 6/8?
      - What is the C with a line through it?
      - The piece keeps changing metre
      - How many beats are in a bar?

  - id: rushing
    title: keeping time
    keywords: >-
      rush, drag, metronome, speed up keep, keep time, steady tempo, steady beat, timing, behind
      beat, ahead beat, stay time, slow down keep, keep beat, always late, come early, pulse, get
      faster without, with click, ahead band, hold tempo, keep tempo, after everyone, finish before,
      click track, stay click, tap foot, slow down hard, get ahead, fall behind, too fast keep, am
      late, am early, lag, speed up, speeding up, slowing down, sense time, going too fast, play too
      fast, behind band, tempo steady, tempo consistent, behind conductor, fast and fast, lose beat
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
      - I am always a fraction after everyone else
      - I finish before the rest of the band
      - I can't stay with the click
      - I slow down in the hard bits
      - Should I tap my foot?
      - I run away with the tempo
      - I get ahead of the backing track
      - I speed up when it gets easy
      - I get faster and faster
      - I can't play in time
      - I am always late on the beat
      - How do I stay with the metronome?
      - My tempo is not steady
      - How do I improve my sense of pulse?
      - I lose the beat
      - I keep getting ahead of everyone

  - id: counting-rests
    title: counting rests
    keywords: >-
      count rest, lost rest, lose place, miss entry, come in wrong, bar rest, get lost, when come
      in, long rest, lose count, miss cue, lose track, bar off, bar early, zone out, find place,
      where we are, lost band, lost music, lost rehearsal, entrance, multi rest, count bar, lost
      orchestra, come in right, counting rest
    hints: >-
      rest, entry
    asks:
      - How do I count long rests?
      - I lose my place in band
      - I miss my entries
      - I never know when to come in
      - I have forty bars off and never come back in right
      - I came in a bar early
      - I zone out in rests
      - How do I find my place again?
      - I can't follow where we are in the music

  - id: music-terms
    title: musical terms
    keywords: >-
      allegro, andante, adagio, largo, presto, moderato, fermata, coda, segno, da capo, ritardando,
      rit, rall, rallentando, accelerando, tenuto, marcato, italian, staccato mean, legato mean,
      repeat sign, tie slur difference, symbol, marking mean, dolce, rubato, cantabile, ds, dc, dot
      above, dot under, term, sfz, sforzando, fp, poco, tacet, vivace, lento, grave, allegretto,
      simile, tutti, soli, divisi, a tempo, 8va, curved line, dot over note, line over note, arrow
      over note, first time bar, first ending, eyebrow, sign mean, word mean, al fine, caesura,
      accent mean, maestoso, espressivo, molto, larghetto, andantino, prestissimo, stringendo,
      ritenuto, allargando, tempo primo, meno mosso, piu mosso, con moto, subito, sempre,
      staccatissimo, sostenuto, fortepiano, leggiero, leggero, pesante, grazioso, giocoso,
      scherzando, agitato, animato, tranquillo, con brio, con fuoco, morendo, ottava, ad lib,
      attacca, what cadenza, anacrusis, accel, ritard, what is staccato, what is legato, staccato
      legato difference
    asks:
      - What does allegro mean?
      - What is a fermata?
      - What does D.S. al coda mean?
      - What is the difference between a tie and a slur?
      - What do the Italian words mean?
      - What does this symbol mean?
      - What is the eyebrow with a dot over a note?
      - What does sfz mean?
      - What are first and second time bars?
      - What does poco a poco mean?
      - What is the curved line over the notes?
      - What does tacet mean?
      - What does vivace mean?
      - What is the little arrow over a note?

  - id: theory
    title: music theory
    keywords: >-
      theory, enharmonic, semitone, half step, whole step, what chord, what interval, triad, major
      third, perfect fifth, mode, dorian, harmony, what octave, dominant chord, chord built, chord
      work, cadence
    hints: >-
      chord, interval
    asks:
      - Do I need to learn music theory?
      - What is an interval?
      - What is a semitone?
      - How are chords built?
      - Are F sharp and G flat the same note?
      - What is a dominant chord?
      - What are modes?
      - What is the difference between a tone and a semitone?
      - What is an octave?
      - How does harmony work?

  - id: scales
    title: scales
    keywords: >-
      scale, scale memorise, scale learn, scale why, scale practise, scale remember, scale fast,
      scale point, scale boring, scale order, scale uneven, scale two octave, scale need, scale
      hate, scale important, scale first, scale even, scale clean, all scale
    asks:
      - How should I practise scales?
      - Why do I have to play scales?
      - Which scale should I learn first?
      - I can't remember my scales
      - How do I learn all twelve majors?
      - Are scales really necessary?
      - I get muddled coming down the scale
      - What order should I learn the keys in?
      - My scales are uneven
      - How do I make scales less dull?
      - How do I play two-octave scales?
      - How do I learn scales faster?
      - What is the best way to practise scales?
      - I keep making mistakes in scales
      - How many scales should I know?

  - id: minor-scales
    title: minor scales
    keywords: >-
      minor, minor scale, harmonic minor, melodic minor, relative minor, major minor, minor kind
    asks:
      - What is the difference between harmonic and melodic minor?
      - How do minor scales work?
      - What is a relative minor?
      - Why are there three kinds of minor?
      - Which note do I raise in harmonic minor?
      - What makes a scale sound sad?

  - id: chromatic
    title: the chromatic scale
    keywords: >-
      chromatic, chromatic scale, chromatic scale learn, every note half step
    asks:
      - What is a chromatic scale?
      - How do I get my chromatic scale faster?
      - How do I play every note in order by half steps?
      - My chromatic is bumpy

  - id: arpeggios
    title: arpeggios and leaps
    keywords: >-
      arpeggio, leap, big jump, wide interval, large interval, broken chord, octave jump, big
      interval, dominant seventh, jump note, skip note, land jump, interval jump, interval play
    asks:
      - How do I practise arpeggios?
      - Big jumps are hard
      - How do I play wide intervals cleanly?
      - I miss when the music skips a long way
      - How do I land a jump of a tenth?
      - What are arpeggios for?

  - id: memorising
    title: playing from memory
    keywords: >-
      memorise, by heart, from memory, without music, memory, off book, remember piece, remember
      song, without sheet, into my head, no music, memorise music, memorise piece, memorise solo,
      learn by heart, off by heart, piece memory
    asks:
      - How do I memorise a piece?
      - I have to play from memory
      - I forget the music without the page
      - I can't play anything without the sheet
      - How do I get it into my head?
      - I have memory slips
      - We have to know the show by Monday with no music

  - id: ear-training
    title: training your ear
    keywords: >-
      ear training, by ear, tone deaf, perfect pitch, relative pitch, hear interval, solfege, cant
      hear outoftune, cant tell sharp, train ear, ear improve, ear better, recognise interval, sight
      sing, cant tell flat, hear difference, ear develop, radio, pitch head, sing back, cant hear
      off, work out song, figure out song, hear pitch, hear intune, know if intune, tell intune,
      aural skill, better ear, cant tell if, never tell, tell whether, tell if sharp, tell if flat,
      tell if intune, know if sharp, know if flat
    hints: >-
      ear, sing
    asks:
      - How do I train my ear?
      - I can't tell if I am sharp or flat
      - How do I play by ear?
      - Am I tone deaf?
      - How do I recognise intervals?
      - How do I work out songs from the radio?
      - I can't hear when I am off
      - How do I pitch a note in my head?
      - I can't sing back a melody
      - How do I hear the difference between intervals?

  - id: improvising
    title: improvising
    keywords: >-
      improvise, improv, jazz, blues, swing, pentatonic, chord change, make up solo, blues scale,
      jam session, lick, jazz solo, backing track, own solo, bebop, ii v, slashes, chord symbol,
      cm7, jam with, jazzy, transcribe, solo over, over chord, over change, funk, make stuff up,
      make up melody, solo jazz band
    asks:
      - How do I start improvising?
      - What is the blues scale?
      - How do I swing?
      - I have a solo in jazz band and only chord symbols
      - How do I make up my own solos?
      - Which notes work over a ii V I?
      - What do I play when it says solo and has slashes?
      - My solos all sound the same
      - What does Cm7 mean?
      - How do I jam with friends?
      - How do I sound jazzy?
      - Should I transcribe solos?

  - id: ensemble
    title: playing with others
    keywords: >-
      blend, balance band, stick out, section intune, with other intune, follow conductor, match
      section, play with other, hear myself band, section outoftune, band outoftune, duet, chamber,
      watch conductor, band intune, section leader, together section, beating, person next, stand
      partner, chord intune, stickout, not together, sectional, pianist, accompanist, second part,
      other part, intune other, hear myself, match pitch, play together, in a group, tune with,
      balance, with the rest, fit in band, overpower
    hints: >-
      band, section, orchestra, ensemble, conductor, quartet, rehearsal
    asks:
      - How do I blend with my section?
      - I stick out in the band
      - How do I tune with other players?
      - How do I follow the conductor?
      - I can't hear myself in rehearsal
      - We clash when we play the same note
      - We are never together as a section
      - There is a wah wah when two of us hold a note
      - I am in tune alone but not with the others
      - How do I lead a sectional?
      - How do I play with a pianist?
      - How loud should a second part be?
      - The other parts put me off
      - How do I fit into the section sound?
      - How do we play in tune together?
      - Our group does not start together
      - How do I listen across the band?
      - How do I balance with the others?
      - How do I match the person next to me?
