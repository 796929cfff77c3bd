# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: euphonium-a-hug-that-lets-you-breathe
    instrument: euphonium
    title: "A hug that lets you breathe"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: euphonium/a-hug-that-lets-you-breathe.mp4
    thumbPath: euphonium/a-hug-that-lets-you-breathe.jpg
    description: "Wrap your left arm round the euphonium and let it take the weight, with a firm cushion on your lap if the mouthpiece is too low. Your right thumb rests under the hand bar and your fingertips sit on the valves. Leave a little room between the instrument and your ribs."
    practiceSteps:
      - "Sit towards the front of the chair and look straight ahead."
      - "Bring the mouthpiece to your lips without dipping your chin."
      - "Take three slow breaths and feel your ribs move freely."
  - id: euphonium-from-a-sigh-to-an-open-note
    instrument: euphonium
    title: "From a sigh to an open note"
    level: beginner
    category: technique
    order: 2
    videoPath: euphonium/from-a-sigh-to-an-open-note.mp4
    thumbPath: euphonium/from-a-sigh-to-an-open-note.jpg
    description: "The euphonium's sound starts with an easy, warm breath. Let your lips just touch inside the mouthpiece and sigh through them until they vibrate. This course names notes as in bass clef, with treble-clef names in brackets: your first is F (treble G), with no valves."
    practiceSteps:
      - "Sigh through the instrument with your lips apart."
      - "Repeat, bringing the lips gradually together until a note appears."
      - "Match F (treble G), using faster air if your note is too low."
    exercise:
      kind: longTone
      note: "F3"
      durationSec: 4
      dynamic: mf
  - id: euphonium-suo-gan-on-three-notes
    instrument: euphonium
    title: "Suo Gân on three notes"
    level: beginner
    category: repertoire
    order: 3
    videoPath: euphonium/suo-gan-on-three-notes.mp4
    thumbPath: euphonium/suo-gan-on-three-notes.jpg
    description: "Beginners often meet this Welsh lullaby in a simple three-note version. Use B♭, C and D (treble C, D and E), fingered open, 1 and 3, then 1 and 2. They lie below your first note, so relax and let the air slow down."
    practiceSteps:
      - "Step down from your first note with valve 1, then 1 and 2, then 1 and 3, then open."
      - "Play the three lowest notes going up, then coming down."
      - "Listen to the lullaby and copy its gentle rocking on your three notes."
  - id: euphonium-bass-clef-or-treble-clef
    instrument: euphonium
    title: "Bass clef or treble clef"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: euphonium/bass-clef-or-treble-clef.mp4
    thumbPath: euphonium/bass-clef-or-treble-clef.jpg
    description: 'Euphonium music comes in two clefs that use different names for the same sounds. The open note that bass-clef readers call low B♭ is middle C to treble-clef readers, and the fingering is identical. Learn the clef that your band uses, and remember that "concert pitch" means the bass-clef name.'
    practiceSteps:
      - "Check the clef on your band music and choose the same one in the app."
      - "Write your five notes from B♭ to F (treble C to G) with their valves underneath."
      - "Play the lowest one while looking at it on the page."
    exercise:
      kind: longTone
      note: "Bb2"
      durationSec: 5
      dynamic: mf
  - id: euphonium-quick-valves-curved-fingers
    instrument: euphonium
    title: "Quick valves, curved fingers"
    level: beginner
    category: technique
    order: 5
    videoPath: euphonium/quick-valves-curved-fingers.mp4
    thumbPath: euphonium/quick-valves-curved-fingers.jpg
    description: "A valve that is halfway down blocks the tubing and makes a strangled sound. Press with the fingertips, straight down and quickly, even when the tune is slow. Let the spring lift each finger without the finger leaving the button."
    practiceSteps:
      - "Hold an open note and press valve 1 very slowly to hear the problem."
      - "Snap between F and E♭ (treble G and F) on a single breath."
      - "Run down and up your five notes, listening for clean joins."
  - id: euphonium-winter-goodbye-sweetly
    instrument: euphonium
    title: "Winter, Goodbye, sweetly"
    level: beginner
    category: repertoire
    order: 6
    videoPath: euphonium/winter-goodbye-sweetly.mp4
    thumbPath: euphonium/winter-goodbye-sweetly.jpg
    description: 'This German folk song, Winter ade, opens with two little falling phrases: D, D, C, B♭ (treble E, E, D, C). The name euphonium comes from the Greek for "sweet-sounding", and this is music to prove it. Count three in a bar and give each long note all of its time.'
    practiceSteps:
      - "Hum the opening phrase and finger along."
      - 'Play it twice, starting each note with a soft "daw".'
      - "Hold the first note by itself, then play the phrase with that sound."
    exercise:
      kind: longTone
      note: "D3"
      durationSec: 6
      dynamic: mp
  - id: euphonium-the-round-euphonium-tone
    instrument: euphonium
    title: "The round euphonium tone"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: euphonium/the-round-euphonium-tone.mp4
    thumbPath: euphonium/the-round-euphonium-tone.jpg
    description: 'The tubing widens for most of its length, which gives the euphonium its mellow voice. You bring that out by keeping your teeth apart and your tongue low, as in the word "law". Closed teeth make the sound thin and nasal.'
    practiceSteps:
      - 'Play a note while thinking "ee", then "aw", and hear the difference.'
      - "Listen to a minute of a euphonium solo and imitate one long note."
      - "Hold E♭ (treble F) on valve 1 with your roundest vowel."
    exercise:
      kind: longTone
      note: "Eb3"
      durationSec: 6
      dynamic: mf
  - id: euphonium-tongued-or-slurred
    instrument: euphonium
    title: "Tongued or slurred"
    level: beginner
    category: technique
    order: 8
    videoPath: euphonium/tongued-or-slurred.mp4
    thumbPath: euphonium/tongued-or-slurred.jpg
    description: 'A curved line over different notes means that you tongue only the first and change the rest with the valves. Without a slur, begin each note with a neat "taw" behind the top teeth. The breath is the same for both.'
    practiceSteps:
      - "Play your five notes upwards in one slur."
      - "Play them again, tonguing each without stopping the air."
      - "Slur them in pairs, saying the pattern aloud first."
  - id: euphonium-long-long-ago-in-pairs
    instrument: euphonium
    title: "Long, Long Ago in pairs"
    level: beginner
    category: repertoire
    order: 9
    videoPath: euphonium/long-long-ago-in-pairs.mp4
    thumbPath: euphonium/long-long-ago-in-pairs.jpg
    description: "This song by Thomas Haynes Bayly starts on low B♭ (treble C), and its first line adds one new note, G (treble A), on valves 1 and 2. Its eighth notes sound graceful when slurred in twos. The new note is just one step above your open F (treble G)."
    practiceSteps:
      - "Slur from the open note up to the new one and back."
      - "Tap the rhythm of the first line, fitting two eighth notes into a beat."
      - "Play the line with each pair of eighth notes slurred."
  - id: euphonium-oiling-pistons-the-right-way-round
    instrument: euphonium
    title: "Oiling pistons the right way round"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: euphonium/oiling-pistons-the-right-way-round.mp4
    thumbPath: euphonium/oiling-pistons-the-right-way-round.jpg
    description: "Each piston has a guide that lines its holes up with the tubing. If no air will go through after oiling, a valve is probably turned round or in the wrong casing. Working on one at a time prevents a mix-up."
    practiceSteps:
      - "Seated, unscrew one top cap and lift the piston partway out."
      - "Add a few drops of valve oil to the smooth metal, asking an adult to help if you need to."
      - "Lower it until the guide catches, tighten the cap and blow to check."
  - id: euphonium-completing-the-first-octave
    instrument: euphonium
    title: "Completing the first octave"
    level: beginner
    category: technique
    order: 11
    videoPath: euphonium/completing-the-first-octave.mp4
    thumbPath: euphonium/completing-the-first-octave.jpg
    description: "Valve 2 gives you A (treble B), and the open note just above it is upper B♭ (treble C). That completes the scale that bands call concert B♭. Blow a little more as you go up, as if walking up a gentle hill."
    practiceSteps:
      - "Say the fingerings aloud: open, 1 and 3, 1 and 2, 1, open, 1 and 2, 2, open."
      - "Play the top four notes slurred, then tongued."
      - "Play the octave both ways, keeping your eyebrows and shoulders relaxed."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 63
      noteValue: quarter
  - id: euphonium-the-first-nowell-by-step
    instrument: euphonium
    title: "The First Nowell by step"
    level: beginner
    category: repertoire
    order: 12
    videoPath: euphonium/the-first-nowell-by-step.mp4
    thumbPath: euphonium/the-first-nowell-by-step.jpg
    description: "This carol begins on D (treble E), dips to the bottom of your scale and then climbs all the way up it. It is in three time and starts before the bar line. Let the rising notes grow so that the top one arrives easily."
    practiceSteps:
      - 'Count "one, two" and come in on three.'
      - "Practise the climb as a slurred scale with a crescendo."
      - "Play the verse, breathing only after the long notes."
  - id: euphonium-slurs-that-need-no-valves
    instrument: euphonium
    title: "Slurs that need no valves"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: euphonium/slurs-that-need-no-valves.mp4
    thumbPath: euphonium/slurs-that-need-no-valves.jpg
    description: "Some notes share a fingering, so only your lips and air can slur between them. Changing the note with a valve first shows how smooth the join should be. Then copy that smoothness with the lips alone."
    practiceSteps:
      - "Slur F to G (treble G to A) using the valves."
      - "Slur F to upper B♭ (treble G to C) with no valves, then down to the low open note."
      - "Repeat the lip slur with valve 2 held, then with valve 1."
  - id: euphonium-a-new-key-with-four-flats
    instrument: euphonium
    title: "A new key with four flats"
    level: beginner
    category: technique
    order: 14
    videoPath: euphonium/a-new-key-with-four-flats.mp4
    thumbPath: euphonium/a-new-key-with-four-flats.jpg
    description: "A♭ major (treble B♭ major, with two flats) starts one step below your first scale, on valve 1. Its fourth note is D♭ (treble E♭), on valves 2 and 3. Look at the key signature before you play, because it changes those notes all the way through."
    practiceSteps:
      - "Find the new bottom note and the one an octave above, both on valve 1."
      - "Practise the third, fourth and fifth notes: 1 and 3, then 2 and 3, then 1."
      - "Play the scale while reading it, not from memory."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 1
      tempo: 63
      noteValue: quarter
  - id: euphonium-all-through-the-night
    instrument: euphonium
    title: "All Through the Night"
    level: beginner
    category: repertoire
    order: 15
    videoPath: euphonium/all-through-the-night.mp4
    thumbPath: euphonium/all-through-the-night.jpg
    description: "Start this Welsh melody on the B♭ at the top of your first scale (treble C), and it steps down before turning back up to middle C (treble D), on valve 1. Its dotted quarter notes last a beat and a half. Keep them singing so that the short notes slip in gently."
    practiceSteps:
      - "Tap two beats and place the short note just after the second tap."
      - "Play the first four bars, then repeat them more quietly."
      - "Hold the highest note of that phrase without tightening."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 5
      dynamic: mp
  - id: euphonium-tuning-up-with-the-band
    instrument: euphonium
    title: "Tuning up with the band"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: euphonium/tuning-up-with-the-band.mp4
    thumbPath: euphonium/tuning-up-with-the-band.jpg
    description: "Your main tuning slide makes the whole instrument lower when you pull it out. Tune with the same sound that you use in a piece, because a timid note gives a false reading. When two players match, the wobble between their sounds disappears."
    practiceSteps:
      - "Play for a few minutes so that the metal is warm."
      - "Walk up F, G, A, B♭ (treble G, A, B, C) and hold the last note."
      - "Adjust the slide a little at a time until that note is centred."
    exercise:
      kind: longTone
      note: "Bb3"
      durationSec: 8
      dynamic: mf
  - id: euphonium-short-notes-that-still-ring
    instrument: euphonium
    title: "Short notes that still ring"
    level: beginner
    category: technique
    order: 17
    videoPath: euphonium/short-notes-that-still-ring.mp4
    thumbPath: euphonium/short-notes-that-still-ring.jpg
    description: 'A staccato dot asks for space after a note, not for a harder start. Think of a bouncing ball, and end the note by stopping the breath with your mouth still open. Saying "tut" cuts off the ring.'
    practiceSteps:
      - 'Play four short notes on "taw" and listen to the room after each.'
      - "Alternate a bar of long notes with a bar of short ones."
      - "Play C major (treble D major) with light spaces, using valve 2 for the third note and 1 and 2 for the seventh."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: euphonium-haydns-surprise-symphony-theme
    instrument: euphonium
    title: "Haydn's Surprise Symphony theme"
    level: beginner
    category: repertoire
    order: 18
    videoPath: euphonium/haydns-surprise-symphony-theme.mp4
    thumbPath: euphonium/haydns-surprise-symphony-theme.jpg
    description: "Haydn's tune tiptoes up a chord in pairs of short notes, then startles everyone with one loud one. Begin on low B♭ (treble C). The surprise only works if you stay really quiet beforehand."
    practiceSteps:
      - "Play the first, third and fifth notes of your scale twice each, softly and staccato."
      - "Learn the first four bars, which fall to low A (treble B) on valve 2 and low F (treble G) on 1 and 3."
      - "Repeat them even more softly, adding one loud but round note to finish."
  - id: euphonium-below-the-first-scale
    instrument: euphonium
    title: "Below the first scale"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: euphonium/below-the-first-scale.mp4
    thumbPath: euphonium/below-the-first-scale.jpg
    description: "Below low A (treble B), on valve 2, lies G (treble A), on valves 1 and 2. Both need more room in the mouth and a lazier buzz. Time spent down here also loosens the lips after higher playing."
    practiceSteps:
      - "Slur down from your lowest open note, one step at a time."
      - "Breathe deeply and start each low note by itself."
      - "Hold the lower of the two until it sounds as mellow as your middle notes."
    exercise:
      kind: longTone
      note: "G2"
      durationSec: 7
      dynamic: mp
  - id: euphonium-the-sound-of-a-minor-scale
    instrument: euphonium
    title: "The sound of a minor scale"
    level: beginner
    category: technique
    order: 20
    videoPath: euphonium/the-sound-of-a-minor-scale.mp4
    thumbPath: euphonium/the-sound-of-a-minor-scale.jpg
    description: "G natural minor (treble A minor) uses only fingerings that you already know, but its third note gives it a darker mood. Use it to get your fingers moving in eighth notes. If they stumble, practise just the two notes either side of the stumble."
    practiceSteps:
      - "Play the scale slowly and sing its first three notes back."
      - "Finger it silently with a metronome, two notes to each click."
      - "Play it with the valves landing exactly with the tongue."
    exercise:
      kind: scale
      key: "G"
      mode: naturalMinor
      octaves: 1
      tempo: 60
      noteValue: eighth
  - id: euphonium-god-rest-you-merry-gentlemen
    instrument: euphonium
    title: "God Rest You Merry, Gentlemen"
    level: beginner
    category: repertoire
    order: 21
    videoPath: euphonium/god-rest-you-merry-gentlemen.mp4
    thumbPath: euphonium/god-rest-you-merry-gentlemen.jpg
    description: "This minor-key carol starts on low G (treble A) and leaps at once to D (treble E). Both notes use valves 1 and 2, so it draws on your lip slurs as well as your new scale. Keep the quarter notes walking cheerfully along."
    practiceSteps:
      - "Hear the opening leap, then play it without changing valves."
      - "Find the lowest note of the first line, F (treble G), on valves 1 and 3."
      - "Play the verse with a breath at the end of each line."
  - id: euphonium-what-the-fourth-valve-is-for
    instrument: euphonium
    title: "What the fourth valve is for"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: euphonium/what-the-fourth-valve-is-for.mp4
    thumbPath: euphonium/what-the-fourth-valve-is-for.jpg
    description: "Valve 4 replaces 1 and 3, and 2 and 4 replace all three, bringing those sharp combinations down to pitch. You need it most on C and B in the staff (treble low D and C♯). If it is on the side of the instrument, use your left index finger; with only three valves, ease these notes down with the lips."
    practiceSteps:
      - "Play C (treble D) on 1 and 3 and see how sharp it is."
      - "Correct it with valve 4 or your lips, listening for a fuller tone."
      - "Put the corrected note into a slow scale, then hold it alone."
    exercise:
      kind: longTone
      note: "C3"
      durationSec: 10
      dynamic: mf
  - id: euphonium-carrying-the-tone-above-middle-c
    instrument: euphonium
    title: "Carrying the tone above middle C"
    level: intermediate
    category: technique
    order: 2
    videoPath: euphonium/carrying-the-tone-above-middle-c.mp4
    thumbPath: euphonium/carrying-the-tone-above-middle-c.jpg
    description: "E♭ major (treble F major) ends with D, open, and E♭, on valve 1 (treble E and F). This is where many euphonium melodies lie, so it needs to feel like home. Raise the back of the tongue slightly while keeping the teeth apart."
    practiceSteps:
      - "Slur the top three notes of the scale up and down."
      - "Pause on the open D (treble E) and lift it if it is flat."
      - "Play the scale, making the top note the most beautiful."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: euphonium-the-ash-grove-and-its-arpeggios
    instrument: euphonium
    title: "The Ash Grove and its arpeggios"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: euphonium/the-ash-grove-and-its-arpeggios.mp4
    thumbPath: euphonium/the-ash-grove-and-its-arpeggios.jpg
    description: "This Welsh air opens by climbing a major chord, then winds back down by step. In B♭ major (treble C major), begin on the F in the staff (treble G) and you will reach the F above. Treat the leaps as part of one line rather than as separate targets."
    practiceSteps:
      - "Slur the opening chord notes slowly, all on the open instrument."
      - "Add the eighth notes, keeping them unhurried."
      - "Play the first section with a gentle swing of one pulse to a bar."
  - id: euphonium-beginning-a-jaw-vibrato
    instrument: euphonium
    title: "Beginning a jaw vibrato"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: euphonium/beginning-a-jaw-vibrato.mp4
    thumbPath: euphonium/beginning-a-jaw-vibrato.jpg
    description: 'Vibrato is part of the euphonium''s solo voice, and it is usually made with a tiny movement of the jaw. Mouth "vah-vah" while the air stays perfectly steady. Start slowly and in rhythm so that it never becomes a nervous shake.'
    practiceSteps:
      - "Hold upper B♭ (treble C) with a completely straight tone."
      - "Add two, then three, then four even waves per beat at 60."
      - "Return to a straight note and check that its pitch has not moved."
    exercise:
      kind: longTone
      note: "Bb3"
      durationSec: 10
      dynamic: mp
  - id: euphonium-training-the-third-finger
    instrument: euphonium
    title: "Training the third finger"
    level: intermediate
    category: technique
    order: 5
    videoPath: euphonium/training-the-third-finger.mp4
    thumbPath: euphonium/training-the-third-finger.jpg
    description: "The ring finger is the weakest of the three, and D♭ major (treble E♭ major) keeps it busy. Changes in which one finger rises as others fall are the likeliest to blur. Uneven rhythms give you time to prepare each one."
    practiceSteps:
      - "Alternate valve 1 with 2 and 3 silently until you hear a single click."
      - "Slur the scale in long-short pairs, then short-long."
      - "Play it evenly and listen closely on either side of the fourth note."
    exercise:
      kind: scale
      key: "Db"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: euphonium-londonderry-air-saving-the-climax
    instrument: euphonium
    title: "Londonderry Air: saving the climax"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: euphonium/londonderry-air-saving-the-climax.mp4
    thumbPath: euphonium/londonderry-air-saving-the-climax.jpg
    description: "This Irish melody builds patiently towards one high note near the end. If you give everything to the early phrases, that moment has nowhere to go. In B♭ major (treble C major), starting on low A (treble B), the peak is the D above middle C (treble E)."
    practiceSteps:
      - "Number the phrases from softest to loudest."
      - "Play the climax alone, with a full breath two bars before it."
      - "Play the whole air, using vibrato only on the longer notes."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 10
      dynamic: f
  - id: euphonium-lipping-the-upper-d-and-f
    instrument: euphonium
    title: "Lipping the upper D and F"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: euphonium/lipping-the-upper-d-and-f.mp4
    thumbPath: euphonium/lipping-the-upper-d-and-f.jpg
    description: "Two open notes above the staff pull in opposite directions: D (treble E) is usually flat and F (treble G) is sharp. Learn to bend each towards the centre before you hear the error. For a long D, valves 1 and 2 may give a better pitch."
    practiceSteps:
      - "Check both notes against a tuner without correcting them."
      - "Lift the lower one with faster air and settle the upper one with a more open jaw."
      - "Alternate them, then hold the upper note in tune."
    exercise:
      kind: longTone
      note: "F4"
      durationSec: 10
      dynamic: mf
  - id: euphonium-scales-in-thirds-for-fluent-fingers
    instrument: euphonium
    title: "Scales in thirds for fluent fingers"
    level: intermediate
    category: technique
    order: 8
    videoPath: euphonium/scales-in-thirds-for-fluent-fingers.mp4
    thumbPath: euphonium/scales-in-thirds-for-fluent-fingers.jpg
    description: "Euphonium parts often double the woodwind, whose runs seldom go straight up and down. Playing a scale in thirds, skipping a note and stepping back, prepares you for those shapes. Read ahead by groups rather than one note at a time."
    practiceSteps:
      - "Play F major (treble G major) over two octaves to set the key."
      - "Play its notes in the order 1, 3, 2, 4, 3, 5 and onwards."
      - "Bring the pattern back down, slurring each pair."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 72
      noteValue: eighth
  - id: euphonium-the-countermelody-in-colonel-bogey
    instrument: euphonium
    title: "The countermelody in Colonel Bogey"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: euphonium/the-countermelody-in-colonel-bogey.mp4
    thumbPath: euphonium/the-countermelody-in-colonel-bogey.jpg
    description: "In marches such as Kenneth Alford's Colonel Bogey, the euphonium often has a second tune that weaves round the main one. It should sing out when the melody holds still and give way when the melody moves. Keep it smooth without falling behind the beat."
    practiceSteps:
      - "Follow the euphonium part while listening to a recording."
      - "Mark the bars where you move and the main tune does not."
      - "Play along, bringing out only those bars."
  - id: euphonium-lip-slurs-that-skip-a-note
    instrument: euphonium
    title: "Lip slurs that skip a note"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: euphonium/lip-slurs-that-skip-a-note.mp4
    thumbPath: euphonium/lip-slurs-that-skip-a-note.jpg
    description: "Expressive melodies often leap over one of the natural notes on a fingering. To miss out the middle note, support the lower one right to its end and change in a single movement. Coming down takes as much care as going up."
    practiceSteps:
      - "Slur the open notes F, B♭, D (treble G, C, E) and back."
      - "Leave out the middle one, first tongued and then slurred."
      - "Take the leap down through valves 2, 1, and 1 and 2."
  - id: euphonium-a-smooth-chromatic-octave
    instrument: euphonium
    title: "A smooth chromatic octave"
    level: intermediate
    category: technique
    order: 11
    videoPath: euphonium/a-smooth-chromatic-octave.mp4
    thumbPath: euphonium/a-smooth-chromatic-octave.jpg
    description: "Chromatic runs decorate a great deal of euphonium music, and they should sound poured out. The fingering pattern gets shorter as you rise because the open notes come closer together. Blow as if the whole run were one long note."
    practiceSteps:
      - "From low B♭ (treble C), finger open, 2 and 4 (or all three), 4 (or 1 and 3), 2 and 3, 1 and 2, 1, 2, open."
      - "Continue above F (treble G) with 2 and 3, 1 and 2, 1, 2, open to complete the octave."
      - "Slur the run up and down, then play it lightly tongued."
    exercise:
      kind: scale
      key: Bb
      mode: chromatic
      octaves: 1
      tempo: 80
      noteValue: eighth
  - id: euphonium-holsts-second-suite-solo
    instrument: euphonium
    title: "Holst's Second Suite solo"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: euphonium/holsts-second-suite-solo.mp4
    thumbPath: euphonium/holsts-second-suite-solo.jpg
    description: "The March of the Second Suite in F hands the euphonium the folk song Swansea Town. It is a sailor's song, so it needs breadth and a good stride. Keep two beats in a bar and carry the long notes forward into the next phrase."
    practiceSteps:
      - "Sing the solo while walking in time."
      - "Practise its highest phrase by itself while your lips are fresh, an octave lower if it is still out of reach."
      - "Play it through at march tempo with a full tone and no clipped endings."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 100
      noteValue: quarter
  - id: euphonium-blending-with-tubas-and-horns
    instrument: euphonium
    title: "Blending with tubas and horns"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: euphonium/blending-with-tubas-and-horns.mp4
    thumbPath: euphonium/blending-with-tubas-and-horns.jpg
    description: "Within one piece you may be a bass, an inner voice and a soloist. With the tubas, play straight and fit inside their sound; with the horns or clarinets, lighten it. Knowing who shares your line tells you how to play it."
    practiceSteps:
      - "Listen to a band piece and pencil in who doubles each of your passages."
      - "Play one phrase as a bass line and again as a solo."
      - "Hold low F (treble G) with no vibrato, as if doubling a tuba."
    exercise:
      kind: longTone
      note: "F2"
      durationSec: 12
      dynamic: mp
  - id: euphonium-sharp-keys-without-surprises
    instrument: euphonium
    title: "Sharp keys without surprises"
    level: intermediate
    category: technique
    order: 14
    videoPath: euphonium/sharp-keys-without-surprises.mp4
    thumbPath: euphonium/sharp-keys-without-surprises.jpg
    description: "D major (treble E major) turns several familiar open notes into valved ones. Its third note takes 2 and 3, and its seventh takes valve 2. Learning the chord first gives you safe places to land in the scale."
    practiceSteps:
      - "Play D, F♯, A, D (treble E, G♯, B, E) up and down."
      - "Fill in the steps, naming each sharp before you reach it."
      - "Play the scale, then a tune you know by ear in the same key."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 1
      tempo: 80
      noteValue: eighth
  - id: euphonium-borrowing-the-swan-from-the-cello
    instrument: euphonium
    title: "Borrowing The Swan from the cello"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: euphonium/borrowing-the-swan-from-the-cello.mp4
    thumbPath: euphonium/borrowing-the-swan-from-the-cello.jpg
    description: "The euphonium is often called the cello of the band, and Saint-Saëns's Swan shows why. A cellist joins several notes in one bow, and you can do the same with one breath. Use an arrangement whose key keeps the rising scale within your comfortable range."
    practiceSteps:
      - "Watch or listen to a cellist and mark where the phrases end."
      - "Slur the rising scale with a slight crescendo to float the top note."
      - "Play the opening with quick valves and very calm air."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: eighth
  - id: euphonium-swelling-and-fading-on-one-note
    instrument: euphonium
    title: "Swelling and fading on one note"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: euphonium/swelling-and-fading-on-one-note.mp4
    thumbPath: euphonium/swelling-and-fading-on-one-note.jpg
    description: "Singers practise messa di voce, a single note that grows from soft to loud and back again. It teaches you to change volume without changing pitch or colour. The fade is the harder half, so give it just as much time."
    practiceSteps:
      - "Swell for four beats and fade for four on G (treble A)."
      - "Stretch to six beats each way, watching a tuner."
      - "Hold the note at the softest level that you reached."
    exercise:
      kind: longTone
      note: "G3"
      durationSec: 14
      dynamic: p
  - id: euphonium-turns-and-grace-notes
    instrument: euphonium
    title: "Turns and grace notes"
    level: intermediate
    category: technique
    order: 17
    videoPath: euphonium/turns-and-grace-notes.mp4
    thumbPath: euphonium/turns-and-grace-notes.jpg
    description: "A turn curls round a note: above, the note itself, below and back. Grace notes are lighter still and should never disturb the pulse. Play ornaments slowly as real melody before making them quick."
    practiceSteps:
      - "Slur C, B♭, A, B♭ (treble D, C, B, C) using valve 1, open, 2 and open."
      - "Fit that turn into the last half of a long note."
      - "Add one turn and one grace note to a folk tune, keeping a metronome on."
  - id: euphonium-jupiters-great-tune
    instrument: euphonium
    title: "Jupiter's great tune"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: euphonium/jupiters-great-tune.mp4
    thumbPath: euphonium/jupiters-great-tune.jpg
    description: "The broad melody at the centre of Holst's Jupiter is in E♭ major (treble F major) and three time. It climbs a long way, so begin on low G (treble A) and let each phrase stand on the one before. The short notes should be as weighty and warm as the long ones."
    practiceSteps:
      - "Speak the rhythm, making sure that the upbeats are not hurried."
      - "Plan breaths that do not separate an upbeat from its bar."
      - "Play the tune with one gradual crescendo, taking a rest before you repeat it."
    exercise:
      kind: longTone
      note: "Eb4"
      durationSec: 10
      dynamic: f
  - id: euphonium-opening-the-way-to-high-b-flat
    instrument: euphonium
    title: "Opening the way to high B♭"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: euphonium/opening-the-way-to-high-b-flat.mp4
    thumbPath: euphonium/opening-the-way-to-high-b-flat.jpg
    description: "Above the upper F come G, A and B♭ (treble A, B and high C), with the same valves as an octave lower. They are easiest when you reach them in a flowing scale rather than by attacking them. If you have to press or strain, stop a note lower today."
    practiceSteps:
      - "Slur five-note scales, starting each one a step higher."
      - "Rest between scales with the mouthpiece away from your lips."
      - "Play two octaves of B♭ major (treble C major) once the top is comfortable."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 2
      tempo: 76
      noteValue: quarter
  - id: euphonium-first-steps-in-double-tonguing
    instrument: euphonium
    title: "First steps in double tonguing"
    level: intermediate
    category: technique
    order: 20
    videoPath: euphonium/first-steps-in-double-tonguing.mp4
    thumbPath: euphonium/first-steps-in-double-tonguing.jpg
    description: 'For passages too quick to single tongue, alternate the tip and the back of the tongue with "ta-ka". The euphonium''s wide bore softens every start, so the "ka" must be quite definite. Stay on one comfortable pitch until the two sounds are twins.'
    practiceSteps:
      - 'Whisper "ta-ka" in steady eighth notes with plenty of air.'
      - 'Play "ka-ta" on F (treble G), putting the weak syllable on the beat.'
      - 'Play "ta-ka-ta-ka-ta" bursts on each note of a scale.'
  - id: euphonium-bizets-toreador-song
    instrument: euphonium
    title: "Bizet's Toreador Song"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: euphonium/bizets-toreador-song.mp4
    thumbPath: euphonium/bizets-toreador-song.jpg
    description: "Escamillo's song from Carmen is written for a baritone voice, which is just the euphonium's territory. The refrain swaggers because its dotted rhythms are crisp while the dynamic stays easy. Let the contrast between snappy and smooth notes show the character."
    practiceSteps:
      - "Count four sixteenth notes in each dotted pair and place the short note on the last."
      - "Play the refrain quietly with exact rhythm."
      - "Add a proud crescendo to its highest phrase without speeding up."
  - id: euphonium-inside-the-compensating-system
    instrument: euphonium
    title: "Inside the compensating system"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: euphonium/inside-the-compensating-system.mp4
    thumbPath: euphonium/inside-the-compensating-system.jpg
    description: "On a four-valve compensating euphonium, holding valve 4 sends the air through extra loops on the other valves. Low E♭ (treble F) is then 1 and 4, and D (treble E) is 1, 2 and 4. Without compensation these are sharp, so try the fingering for the half step below and lip it into tune."
    practiceSteps:
      - "Look for small extra loops behind your valves to see which kind you have."
      - "Descend from low F (treble G), matching each note to its upper octave."
      - "Hold the low E♭ with broad air, or the E above it if you have three valves."
    exercise:
      kind: longTone
      note: "Eb2"
      durationSec: 8
      dynamic: mf
  - id: euphonium-triple-tonguing-for-variations
    instrument: euphonium
    title: "Triple tonguing for variations"
    level: advanced
    category: technique
    order: 2
    videoPath: euphonium/triple-tonguing-for-variations.mp4
    thumbPath: euphonium/triple-tonguing-for-variations.jpg
    description: 'The showpieces borrowed from the cornet are full of rapid triplets, tongued "ta-ta-ka". Often the first note carries the tune and the other two decorate it. Keep the decoration lighter, but give it just as much air.'
    practiceSteps:
      - "Play even triplets on one note, accenting each syllable in turn."
      - "Move the first note of each triplet up a scale while repeating F (treble G) for the other two."
      - "Increase the tempo only while a slowed-down recording sounds even."
  - id: euphonium-arbans-carnival-of-venice
    instrument: euphonium
    title: "Arban's Carnival of Venice"
    level: advanced
    category: repertoire
    order: 3
    videoPath: euphonium/arbans-carnival-of-venice.mp4
    thumbPath: euphonium/arbans-carnival-of-venice.jpg
    description: "Arban's variations bury a simple tune under more and more notes. The listener should be able to hum it throughout, even when you seem to be playing melody and accompaniment at once. Speed is the last thing to add."
    practiceSteps:
      - "Play the theme with all the charm of a song."
      - "Circle the melody notes in one variation and play only those, in time."
      - "Restore the other notes softly, four bars at a time."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 126
      noteValue: eighth
  - id: euphonium-managing-the-sharp-upper-notes
    instrument: euphonium
    title: "Managing the sharp upper notes"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: euphonium/managing-the-sharp-upper-notes.mp4
    thumbPath: euphonium/managing-the-sharp-upper-notes.jpg
    description: "On many euphoniums E♭, E and F above the staff (treble F, F♯ and G) are distinctly sharp. A main-slide trigger lowers them without spoiling the tone, if you have one. Otherwise use the lips, or try valve 4 for the F and 1 and 3 for the E♭."
    practiceSteps:
      - "Write down how sharp each of the three notes is on your instrument."
      - "Test each remedy for both pitch and tone."
      - "Approach the middle note from above and below, then hold it in tune."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 14
      dynamic: mf
  - id: euphonium-finger-patterns-in-remote-keys
    instrument: euphonium
    title: "Finger patterns in remote keys"
    level: advanced
    category: technique
    order: 5
    videoPath: euphonium/finger-patterns-in-remote-keys.mp4
    thumbPath: euphonium/finger-patterns-in-remote-keys.jpg
    description: "Fast playing depends on recognising whole patterns, and the unfamiliar keys are where that breaks down. In B major (treble D♭ major), only the seventh note is played open. Soft, slurred repetition teaches the hand without tiring the lips."
    practiceSteps:
      - "Slur the first five notes up and down four times on one breath."
      - "Start the same pattern on each note of the scale."
      - "Play one octave evenly, starting on 2 and 4, or on all three valves."
    exercise:
      kind: scale
      key: "B"
      mode: major
      octaves: 1
      tempo: 96
      noteValue: eighth
  - id: euphonium-the-tenor-tuba-in-holsts-mars
    instrument: euphonium
    title: "The tenor tuba in Holst's Mars"
    level: advanced
    category: repertoire
    order: 6
    videoPath: euphonium/the-tenor-tuba-in-holsts-mars.mp4
    thumbPath: euphonium/the-tenor-tuba-in-holsts-mars.jpg
    description: "Holst's tenor tuba part in The Planets is normally played on euphonium. In Mars its calls cut across a relentless rhythm in five. You need a more direct, forward sound than in a band melody, with little or no vibrato."
    practiceSteps:
      - "Tap the 5/4 accompaniment while singing the solo."
      - "Practise the quick notes slowly, giving each a clear front."
      - "Play the calls at full strength, resting between them."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 6
      dynamic: ff
  - id: euphonium-vibrato-that-follows-the-phrase
    instrument: euphonium
    title: "Vibrato that follows the phrase"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: euphonium/vibrato-that-follows-the-phrase.mp4
    thumbPath: euphonium/vibrato-that-follows-the-phrase.jpg
    description: "A vibrato that never changes soon stops being heard as expression. Let it quicken as a phrase intensifies and relax as it resolves. Its width can change too, narrower for high or quiet notes and a little broader for low, full ones."
    practiceSteps:
      - "Hold middle C (treble D) and move from straight tone to quick vibrato and back."
      - "Mark a hymn tune with three levels of intensity and play it."
      - "Check that you can still hold the note with no wave at all."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 18
      dynamic: mp
  - id: euphonium-two-octave-leaps-and-flexibility
    instrument: euphonium
    title: "Two-octave leaps and flexibility"
    level: advanced
    category: technique
    order: 8
    videoPath: euphonium/two-octave-leaps-and-flexibility.mp4
    thumbPath: euphonium/two-octave-leaps-and-flexibility.jpg
    description: "Solo writing for euphonium jumps freely between bass and tenor registers. If you reset your mouth for the low notes, you will be stranded there. Practise arriving at each extreme in a way that lets you leave it at once."
    practiceSteps:
      - "Slur an A♭ major arpeggio (treble B♭ major) over two octaves without breathing."
      - "Return to the bottom note between each of the others."
      - "Run the scale quickly with the same settled embouchure."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 2
      tempo: 108
      noteValue: eighth
  - id: euphonium-bydo-on-the-euphonium
    instrument: euphonium
    title: "Bydło on the euphonium"
    level: advanced
    category: repertoire
    order: 9
    videoPath: euphonium/bydo-on-the-euphonium.mp4
    thumbPath: euphonium/bydo-on-the-euphonium.jpg
    description: "The ox-cart solo in Ravel's orchestration of Pictures at an Exhibition is often given to the euphonium. It is in G♯ minor (treble B♭ minor) and rises to a high G♯ (treble B♭) that must not sound like an effort. Keep the heavy tread in mind while the line itself stays connected."
    practiceSteps:
      - "Play the natural minor scale over two octaves."
      - "Isolate the approach to the top note and sing it before every attempt."
      - "Play the solo from a quiet start, letting the cart draw gradually nearer."
    exercise:
      kind: scale
      key: "G#"
      mode: naturalMinor
      octaves: 2
      tempo: 72
      noteValue: quarter
  - id: euphonium-pedal-notes-for-a-richer-sound
    instrument: euphonium
    title: "Pedal notes for a richer sound"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: euphonium/pedal-notes-for-a-richer-sound.mp4
    thumbPath: euphonium/pedal-notes-for-a-richer-sound.jpg
    description: "The open fundamental, pedal B♭ (treble pedal C), is a real and resonant note on the euphonium. It needs a great deal of slow air and almost no effort from the centre of the lips. A few pedals often leave the middle register sounding larger."
    practiceSteps:
      - "Slur down an octave from your low open note, letting the jaw fall."
      - "Play a simple phrase in the middle range and notice any change."
      - "Hold the pedal briefly, breathing normally between tries."
    exercise:
      kind: longTone
      note: "Bb1"
      durationSec: 6
      dynamic: mf
  - id: euphonium-valve-trills-and-easier-fingerings
    instrument: euphonium
    title: "Valve trills and easier fingerings"
    level: advanced
    category: technique
    order: 11
    videoPath: euphonium/valve-trills-and-easier-fingerings.mp4
    thumbPath: euphonium/valve-trills-and-easier-fingerings.jpg
    description: "A trill is only as even as its clumsiest finger. When the normal fingerings swap one valve for another, look for an alternative that moves just one. Valve 3 can stand in for 1 and 2, and valve 4 for 1 and 3."
    practiceSteps:
      - "Trill G to A (treble A to B) by holding valve 2 and moving only valve 1."
      - "Trill F♯ to G (treble G♯ to A) by holding valve 3 and moving only valve 2."
      - "Measure each trill in sixteenth notes, then free it and finish with a turn."
  - id: euphonium-elgars-nimrod-in-one-long-arch
    instrument: euphonium
    title: "Elgar's Nimrod in one long arch"
    level: advanced
    category: repertoire
    order: 12
    videoPath: euphonium/elgars-nimrod-in-one-long-arch.mp4
    thumbPath: euphonium/elgars-nimrod-in-one-long-arch.jpg
    description: "Nimrod begins almost in silence and takes its whole length to reach the summit. Its falling sevenths are the test, since the lower note must be joined to the upper without a bump. At this tempo every breath has to be planned."
    practiceSteps:
      - "Slur each wide interval alone, keeping the air moving as you descend."
      - "Play the melody with an eighth-note pulse and mark the breaths."
      - "Practise a very soft G (treble A) until you can begin from that level."
    exercise:
      kind: longTone
      note: "G3"
      durationSec: 20
      dynamic: pp
  - id: euphonium-reading-the-other-clef-and-tenor
    instrument: euphonium
    title: "Reading the other clef, and tenor"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: euphonium/reading-the-other-clef-and-tenor.mp4
    thumbPath: euphonium/reading-the-other-clef-and-tenor.jpg
    description: "Players who read both clefs can sit in any band, and tenor clef opens up cello and bassoon music. Treble-clef readers can treat tenor clef as their own by removing two flats or adding two sharps, taking care over accidentals. Once they know tenor clef, bass-clef readers can use the same trick in reverse to read treble parts."
    practiceSteps:
      - "Write a scale that you know in bass, tenor and B♭ treble clefs."
      - "Play all three and confirm that they sound identical."
      - "Sight-read eight easy bars in your least familiar clef."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 92
      noteValue: eighth
  - id: euphonium-double-tonguing-through-scales
    instrument: euphonium
    title: "Double tonguing through scales"
    level: advanced
    category: technique
    order: 14
    videoPath: euphonium/double-tonguing-through-scales.mp4
    thumbPath: euphonium/double-tonguing-through-scales.jpg
    description: 'Once the pitch changes on every syllable, the fingers have to match a tongue that is already fast. Slurring the passage shows whether they are even on their own. Soften to "da-ga" for running lines so that the tone survives.'
    practiceSteps:
      - "Slur A major (treble B major) with a metronome until it is level."
      - "Double tongue its rhythm on one open note."
      - "Put the two together over two octaves."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 2
      tempo: 132
      noteValue: eighth
  - id: euphonium-a-bach-bourree-without-a-bow
    instrument: euphonium
    title: "A Bach bourrée without a bow"
    level: advanced
    category: repertoire
    order: 15
    videoPath: euphonium/a-bach-bourree-without-a-bow.mp4
    thumbPath: euphonium/a-bach-bourree-without-a-bow.jpg
    description: "The bourrées of Bach's Third Cello Suite are quick dances in two, each phrase starting with a short upbeat. The first is in C major (treble D major) and the second turns to the minor. A cellist never has to breathe, so make your breaths mark the dance's phrases."
    practiceSteps:
      - "Play the first section slowly, reducing each chord to its top note."
      - "Place breaths before upbeats and take any unreachable notes up an octave."
      - "Prepare the minor scale, then give the second bourrée a smoother, quieter voice."
    exercise:
      kind: scale
      key: "C"
      mode: harmonicMinor
      octaves: 1
      tempo: 100
      noteValue: eighth
  - id: euphonium-secure-notes-above-high-b-flat
    instrument: euphonium
    title: "Secure notes above high B♭"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: euphonium/secure-notes-above-high-b-flat.mp4
    thumbPath: euphonium/secure-notes-above-high-b-flat.jpg
    description: "Many euphoniums have an awkward spot around high B (treble C♯), where the note is reluctant to centre. Another fingering often helps more than extra effort does. Keep this work to a few minutes, early in your practice and after a full warm-up."
    practiceSteps:
      - "Slur up to high B♭ (treble C) and fix how easy it feels."
      - "Try the next half step on valve 2 and on 1 and 2, keeping whichever centres better."
      - "Hold high C (treble D) only if it comes freely, then rest."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 5
      dynamic: mf
  - id: euphonium-chromatic-runs-that-land-on-time
    instrument: euphonium
    title: "Chromatic runs that land on time"
    level: advanced
    category: technique
    order: 17
    videoPath: euphonium/chromatic-runs-that-land-on-time.mp4
    thumbPath: euphonium/chromatic-runs-that-land-on-time.jpg
    description: "In a long run, listeners notice the arrival more than any note on the way. Count how many notes there are and divide them into groups with a landmark on each beat. Any uneven group is best placed last, where it sounds like a flourish."
    practiceSteps:
      - "Play two chromatic octaves from low B♭ (treble C) in groups of four."
      - "Regroup them in sixes, stopping on each landmark."
      - "Play straight through with the landmarks felt but not accented."
    exercise:
      kind: scale
      key: "Bb"
      mode: chromatic
      octaves: 2
      tempo: 138
      noteValue: eighth
  - id: euphonium-flight-of-the-bumblebee
    instrument: euphonium
    title: "Flight of the Bumblebee"
    level: advanced
    category: repertoire
    order: 18
    videoPath: euphonium/flight-of-the-bumblebee.mp4
    thumbPath: euphonium/flight-of-the-bumblebee.jpg
    description: "Rimsky-Korsakov's interlude is mostly chromatic fragments that keep turning back on themselves. The turning points, not the scales, are what trip the fingers. Play quietly and slurred, since a bee should hum rather than roar."
    practiceSteps:
      - "Bracket each place where the line changes direction or skips."
      - "Loop one bar plus the next note until five repeats are clean."
      - "Join four bars at a time, deciding in advance where you will breathe."
    exercise:
      kind: scale
      key: "A"
      mode: chromatic
      octaves: 2
      tempo: 152
      noteValue: eighth
  - id: euphonium-tapering-the-end-of-a-phrase
    instrument: euphonium
    title: "Tapering the end of a phrase"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: euphonium/tapering-the-end-of-a-phrase.mp4
    thumbPath: euphonium/tapering-the-end-of-a-phrase.jpg
    description: "The last note of a slow solo is often high, soft and long, just when you are most tired. Keep the corners of the mouth working and the air quick as the volume falls. Let the vibrato settle before the sound disappears."
    practiceSteps:
      - "Fade a middle note to silence over eight beats."
      - "Repeat higher each time, listening for a drop in pitch at the end."
      - "Hold the D above middle C (treble E) as softly as you can sustain it."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 18
      dynamic: pp
  - id: euphonium-shaping-a-cadenza
    instrument: euphonium
    title: "Shaping a cadenza"
    level: advanced
    category: technique
    order: 20
    videoPath: euphonium/shaping-a-cadenza.mp4
    thumbPath: euphonium/shaping-a-cadenza.jpg
    description: "A cadenza has no beat, but it still needs sentences and punctuation. Runs usually sound best when they begin deliberately, gather speed and ease into the pause. Silence is part of the effect, so take real time to breathe."
    practiceSteps:
      - "Divide a cadenza into three or four gestures and sing each one."
      - "Play it strictly in time to secure the notes before adding freedom."
      - "Invent your own from a scale, an arpeggio and a trill on F (treble G)."
  - id: euphonium-tchaikovskys-fourth-the-andantino
    instrument: euphonium
    title: "Tchaikovsky's Fourth: the Andantino"
    level: advanced
    category: repertoire
    order: 21
    videoPath: euphonium/tchaikovskys-fourth-the-andantino.mp4
    thumbPath: euphonium/tchaikovskys-fourth-the-andantino.jpg
    description: "The oboe melody that opens this symphony's second movement is later sung by the cellos, and it transfers beautifully to euphonium. It is in B♭ minor (treble C minor) and moves almost entirely in equal eighth notes. With so little rhythm to help, all of its shape must come from your breath, colour and timing."
    practiceSteps:
      - "Play the natural minor scale as though it were the melody."
      - "Choose one goal note in each phrase and lead every eighth note towards or away from it."
      - "Record a complete performance and note one thing to keep and one to change."
    exercise:
      kind: scale
      key: "Bb"
      mode: naturalMinor
      octaves: 2
      tempo: 60
      noteValue: eighth
