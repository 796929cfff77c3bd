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
      piece, song, solo, book, suggest, recommend, tune, rep, literature, study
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
      - What songs should I learn?
      - What's a good solo for my level?
      - Any fun pieces to play?
      - What should I play for solo and ensemble?
      - What book comes after Essential Elements?
      - Where can I find sheet music?
      - Easy songs that sound impressive
      - What etudes should I be doing?
      - Recommend something for a high school junior
      - What's a good piece for church?
      - I want to play movie and video game music
      - Good method book for an adult
      - What are the standard pieces everyone learns?
      - I need a duet to play with my friend
      - Give me a song to learn
      - Is Rubank or Arban good for me?
      - What are some good pieces for college auditions?
      - What are some good songs for me to play?
      - Can you suggest a solo piece?
      - What method book should I get?
      - I'm bored of my book, what music should I try next
      - What's a good piece for an intermediate player?
      - I want to play a song from a film, where do I get the music
      - Where do I get the notes for my favourite song?
      - I want to play Star Wars
      - Can I learn pop songs?
      - I want to play Take Five or Pink Panther
      - Where can I download free music to play?
      - Is there a book of theme tunes?

  - id: listening
    title: players to listen to
    keywords: >-
      who listen, famous player, best player, great player, listen recommend, player listen, album,
      greatest, recording listen, famous, inspiration, artist, legend, who best, record hear, listen
      to who, musician listen, youtube watch player, check out player, role model
    hints: >-
      spotify, playlist, youtube, soloist, idol, virtuoso, pros
    asks:
      - Who should I listen to?
      - Who are the best players?
      - Recommend some recordings
      - Name some famous soloists on my instrument
      - Which artists should I check out?
      - Who has the best sound?
      - Any good records to hear?
      - Who are the legends of my instrument?
      - Who should I be listening to?
      - Who's the GOAT on my instrument?
      - Name some famous players
      - Any albums you recommend?
      - Who has a great sound I can copy?
      - Good players to watch on YouTube
      - Who are the top pros today?
      - What recordings should I study?
      - Give me some artists for my playlist
      - Who are the jazz greats on my instrument?
      - Any famous women players?
      - Who are some famous players I should listen to?
      - Who's the best in the world on my instrument?
      - What should I listen to for a good sound?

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
      piano, concert, transposed, letter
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
      - What does concert pitch mean?
      - Why is my note different from the concert note?
      - What's concert F on my instrument?
      - Why do the flutes play a different letter than me?
      - The tuner shows the wrong letter
      - How do I play along with a piano or guitar?
      - Can I read music written for another instrument?
      - What does it mean that my instrument is in E flat?
      - How do I transpose a song?
      - I play the same written notes as my friend and it sounds wrong
      - My part says horn in D
      - How do I convert concert key to my key?
      - Why do we have different key signatures than the rest of the band?
      - How many steps up do I go from piano music?
      - I want to play from the hymnal at church
      - Why is concert B flat a C for me?
      - I don't understand concert pitch
      - How do I transpose piano music for my instrument?
      - Why does the tuner say a different note than I'm playing?
      - What key is my instrument pitched in?
      - Is my instrument in C or B flat?
      - What does it mean for a tuba to be in E flat or F?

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
      - How do I read tenor clef?
      - Should I learn treble or bass clef?
      - I switched from trumpet and can't read bass clef
      - What is this clef that looks like a B?
      - What's the difference between TC and BC parts?
      - The clef changes in the middle of the piece
      - Tricks for reading a new clef
      - What is the C clef?
      - Why is my music in bass clef?
      - The sign at the front of the staff changed
      - I need to learn tenor clef for orchestra
      - How do I go from treble clef to bass clef?
      - There's a clef I've never seen in my part

  - id: sight-reading
    title: sight-reading
    keywords: >-
      sightread, read new music, first sight, never seen music, read faster, read ahead, unseen,
      read spot, never seen piece, hand out new, hear before play, eye keep up, pick up part, play
      first time music, reading bad, read slow, reading improve, sightread lost, sightread mistake,
      read new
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
      - I'm terrible at sight reading
      - How do I get better at playing music I haven't seen?
      - Tips for the sight reading room
      - I can only play a song after I've heard it
      - What do I look at in the thirty seconds before I play?
      - I fall apart the first time through new music
      - How do I read ahead?
      - How do I play it right on the first try?
      - Reading music cold is so hard
      - I stop at every mistake when reading something new
      - My community band reads new charts every week and I can't keep up
      - How do I get good at sight reading?
      - I bomb the sight reading part every time
      - I can't play new music without hearing it first
      - Any tricks for reading a piece for the first time?
      - Reading new things in rehearsal goes terribly
      - I get lost when sight reading
      - I can't read stuff on the spot in orchestra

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
      - I can't read music
      - How do I learn the notes on the staff?
      - I have to count up the lines to find the note
      - How do I stop writing in note names?
      - I forgot how to read sheet music
      - What are the lines and spaces called?
      - Ledger lines confuse me
      - How do I recognize notes faster?
      - I just copy the fingers of the kid next to me because I can't read
      - Is it bad to label every note?
      - What's that saying, every good boy?
      - How do I know what note it is on the page?
      - I'm really slow at reading notes
      - How do I learn to read sheet music?
      - I can't tell which note is which on the staff
      - I need the letters written in or I can't play

  - id: key-signatures
    title: key signatures
    keywords: >-
      key signature, accidental, circle fifth, order sharp, order flat, natural sign, what key
      piece, forget sharp, forget flat, sharp sign, flat sign, hashtag, what key song, many sharp,
      many flat, sharp and flat, miss sharp, miss flat, sharp start line, flat start line, lots
      flat, lots sharp, sharp carry, forget notename, key change, what key in, tell key, natural
      mean, double sharp, double flat, sharps and flats
    hints: >-
      flats, sharps, natural, key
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
      - I always forget the key signature
      - What do the sharps next to the clef mean?
      - How do I know what key I'm in?
      - What's the order of sharps and flats?
      - Does an accidental last the whole measure?
      - What does a natural sign do?
      - I keep playing B natural when it should be flat
      - Keys with five flats scare me
      - What's the hashtag symbol by the note?
      - What's the x in front of a note?
      - I miss the key change every time
      - How do I remember which notes are sharp in a song?
      - How do I read a key signature?
      - I keep forgetting which notes are flat
      - What are accidentals?
      - How do I figure out the key of a song?

  - id: rhythm
    title: counting rhythms
    keywords: >-
      rhythm, dotted, triplet, syncopation, offbeat, off beat, count note, many beat, subdivide,
      count sixteenth, note value, note length, count eighth, long minim, tied note, dot after note,
      note tail, tie count, three against two, counting, how count, polyrhythm, offbeat march, beat
      long note, rest long beat, swing count
    hints: >-
      count, beat, eighth, sixteenth, quarter, minim, semibreve, clap, rhythmic, duration value,
      dotted, tie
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
      - I can't count rhythms
      - How do I count one e and a?
      - How many beats does a half note get?
      - How can I improve my rhythm?
      - Dotted eighth sixteenth confuses me
      - How do I play triplets evenly?
      - Syncopated parts throw me off
      - I can't play on the and of the beat
      - I only get a rhythm after someone plays it for me
      - How do I figure out a hard rhythm?
      - What's the difference between eighth and sixteenth notes?
      - How do I count tied notes?
      - Should I clap it first?
      - How long do I hold a whole note?
      - Quarter note triplets make no sense
      - How do I write in the counts?
      - I'm bad at rhythms
      - How do I count eighth notes and rests?
      - Dotted rhythms mess me up
      - How do you count triplets?
      - I can't figure out how the rhythm goes by looking at it
      - How do I play off beats?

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
      - How do you count 6/8?
      - What's cut time?
      - What do the top and bottom numbers mean?
      - The meter keeps changing
      - How do I count 5/4?
      - What does the big C at the start mean?
      - Why is it in two and not four?
      - How do I feel 12/8?
      - What's the fraction at the beginning of the music?
      - How do I handle mixed meter?
      - I don't understand time signatures
      - How is 6/8 different from 3/4?
      - How do I count in cut time?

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
      tempo, beat, late, early, ahead, behind, hurry, groove, click, pulse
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
      - I always rush
      - I can't play with a metronome
      - I drag behind the band
      - I speed up without noticing
      - How do I keep a steady beat?
      - My tempo is all over the place
      - I'm always a little late
      - I can't tap my foot and play at the same time
      - How do I get better internal time?
      - I get off from the click
      - I end up finishing before everybody
      - Director says I'm pushing the tempo
      - I slow down whenever it gets hard
      - How do I stay on beat?
      - I'm not lining up with the drums
      - My sense of time is bad
      - I always speed up when I play
      - My director says I'm dragging
      - How do I stay with the beat?
      - I can't keep time without a metronome
      - I'm always ahead of everyone else

  - id: counting-rests
    title: counting rests
    keywords: >-
      count rest, lost rest, lose place, miss entry, come in wrong, bar rest, get lost, when come
      in, long rest, lose count, miss cue, lose track, bar off, bar early, zone out, find place,
      where we are, lost band, lost music, lost rehearsal, entrance, multi rest, count bar, lost
      orchestra, come in right, counting rest
    hints: >-
      rest, entry, cue, tacet, entrance, lost, wait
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
      - I lose count during long rests
      - I keep missing my entrance
      - How do I count multi measure rests?
      - I get lost in the music and can't find where we are
      - I space out and forget to come in
      - I came in early during a rest
      - What do I do when I get lost in rehearsal?
      - How do I keep track of the measures when I'm not playing?
      - What's the thick bar with a number over it?
      - How do I use cues to come in?
      - I never know what measure we're on
      - I always lose my place when I have a lot of rests
      - How do I know when to come back in?
      - I get lost in the middle of the song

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
    hints: >-
      mean, symbol, sign, marking, abbreviation, word, definition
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
      - What does andante mean?
      - What's a coda?
      - What does the bird's eye mean?
      - What is D.C. al fine?
      - What are the two dots by the double bar?
      - How do first and second endings work?
      - What does accel mean?
      - What's the line above the note?
      - What's the percent looking sign in the measure?
      - What are the railroad tracks in my music?
      - What does div mean?
      - What is the meaning of cantabile?
      - Define tenuto
      - What's this symbol in my music?
      - What are all these foreign words on the page?
      - What's the sideways v over a note?
      - What does legato mean?
      - What is a fermata for?
      - What does the dot over a note mean?
      - What does sfz stand for?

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
      - What's a half step?
      - How do chords work?
      - Is music theory important?
      - What's a major third?
      - Why is C sharp the same as D flat?
      - What is a triad?
      - What's the difference between major and minor chords?
      - Where do I start with theory?
      - What is mixolydian?
      - What are scale degrees?
      - What's a tonic and a dominant?
      - What is the harmonic series?
      - What's a chord progression?
      - Can you explain intervals?
      - What makes a chord major or minor?
      - How much theory do I need?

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
      - How do I memorize my scales?
      - Scale test next week and I don't know them
      - Why do we even need scales?
      - What's the best way to learn major scales?
      - I mess up on the way down the scale
      - How do I get my scales faster?
      - Which scales should I know first?
      - The scales with lots of sharps are hard
      - How do I practice scales without getting bored?
      - How do I do scales in thirds?
      - Is there a pattern for major scales?
      - How many scales a day?
      - I need all my scales two octaves
      - How do I learn all my major scales?
      - I hate scales, do I have to do them
      - I keep messing up my scales
      - What's a good way to practice scales?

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
      - What's the difference between natural, harmonic and melodic?
      - How do I find the relative minor?
      - How do I learn minor scales?
      - Why is melodic minor different going down?
      - How do I turn a major scale into minor?
      - Do I need to know minors?
      - What makes a scale minor?
      - Can you explain the three minor scales?
      - What is harmonic minor?

  - id: chromatic
    title: the chromatic scale
    keywords: >-
      chromatic, chromatic scale, chromatic scale learn, every note half step
    asks:
      - What is a chromatic scale?
      - How do I get my chromatic scale faster?
      - How do I play every note in order by half steps?
      - My chromatic is bumpy
      - How do I learn the chromatic scale?
      - I need a full range chromatic for tryouts
      - I skip notes in my chromatic
      - Tips for a smooth chromatic
      - What's the scale with every single note?
      - Why does it use sharps going up and flats going down?
      - Which fingerings for the chromatic scale?
      - How do I play the chromatic scale faster?
      - What is chromatic?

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
      - What's an arpeggio?
      - How do I get better at big leaps?
      - I miss when jumping from low to high
      - Octave jumps are hard
      - How do I practice intervals?
      - Wide skips don't come out clean
      - How do I memorize arpeggios?
      - The music jumps all over the place and I can't land the notes
      - How do I play broken chords smoothly?
      - How should I practice arpeggios?
      - I can't do big jumps between notes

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
      - How do I memorize music fast?
      - I have to have my solo memorized
      - I blank without the sheet music in front of me
      - Tips for memorizing stand tunes
      - How do I get off book?
      - I can't remember the song without looking
      - How do people play with no music?
      - I keep forgetting the middle section from memory
      - Best way to memorize marching music
      - How do I learn it by heart?
      - How do I memorize my music?
      - I need to play this from memory next week
      - I forget everything once the music is taken away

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
      - How do I get a better ear?
      - I can't hear if I'm in tune or not
      - How do I figure out songs without sheet music?
      - I think I'm tone deaf
      - Can you learn perfect pitch?
      - How do I know what a note should sound like?
      - I can't tell if I'm high or low
      - How do I learn to hear intervals?
      - Does singing my part help?
      - I can't match pitch
      - How do I learn to play what I hear?
      - What is solfege for?
      - Everyone hears that it's off except me
      - How can I learn to play by ear?
      - I can't tell when I'm out of tune
      - How do I train my ears?
      - How do I play along with songs on the radio by ear?
      - I want to pick out tunes with no music
      - I don't know if the note I'm playing is the right one

  - id: improvising
    title: improvising
    keywords: >-
      improvise, improv, jazz, blues, swing, pentatonic, chord change, make up solo, blues scale,
      jam session, lick, jazz solo, backing track, own solo, bebop, ii v, slashes, chord symbol,
      cm7, jam with, jazzy, transcribe, solo over, over chord, over change, funk, make stuff up,
      make up melody, solo jazz band, swing eighth
    hints: >-
      solo, changes, riff, combo, big band, ad lib, noodle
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
      - How do I improvise?
      - What notes do I use for a solo over blues?
      - I want to learn jazz
      - How do I read chord changes?
      - How do I swing eighth notes?
      - What scales should I use to solo?
      - My improv sounds like scales
      - Director pointed at me to take a solo and I had nothing
      - How do I make stuff up on the spot?
      - How do I learn licks?
      - What does G7 mean above the slashes?
      - Classical player wanting to try jazz, where do I start
      - How do I get a jazz style?
      - How do I solo over a backing track?
      - I have to improvise in jazz band and I'm clueless
      - How do I start soloing?
      - What's a blues scale and how do I use it?
      - Which scale fits a dominant seventh chord?
      - What do I play over a Dm7 chord?
      - How do I make it swing?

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
      - How do I blend better?
      - Director says I'm sticking out
      - How do I match the people around me?
      - I play fine alone but get thrown off in the group
      - How do I watch the conductor and read at the same time?
      - Our section sounds messy together
      - What does listen down mean?
      - How do I tune chords with others?
      - I hear waves when I play with my stand partner
      - Tips for playing in a quartet
      - How do I play with an accompanist?
      - I get pulled onto the melody when I have the harmony
      - I don't understand the conductor's hand movements
      - How do I balance with the band?
      - How do I be a good section leader?
      - How do I run a sectional?
      - How do I blend in with my section?
      - I can't hear my own part when everyone is playing
      - How do I follow the conductor better?

  - id: choosing-instrument
    title: choosing an instrument
    keywords: >-
      easiest instrument, hardest instrument, choose instrument, pick instrument, brass woodwind,
      which instrument suit, which instrument easy, decide instrument
    asks:
      - Which instrument should I choose?
      - What is the easiest wind instrument?
      - Which instrument is right for my child?
      - I can't decide what to play in beginner band
      - Should I pick a brass or a woodwind?
      - What is the hardest instrument in band?
      - Which instrument suits a small kid?
      - How do I know if I picked the right instrument?

  - id: marking-parts
    title: marking your music and turning pages
    keywords: >-
      pencil part, pencil music, page turn, mark music, mark part, write on part, highlighter,
      tablet music, ipad music, print small, music folder, annotate
    asks:
      - How should I mark my music?
      - Is it OK to write on my part?
      - How do I manage page turns?
      - What should I pencil in during rehearsal?
      - I can't turn the page in time
      - Should I read from a tablet or paper?
      - The print is too small to see on the stand
      - I forget what the director told us to change
      - How do I keep my sheet music organised?
