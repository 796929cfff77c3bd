# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: horn-left-hand-on-right-hand-in
    instrument: horn
    title: "Left hand on, right hand in"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: horn/left-hand-on-right-hand-in.mp4
    thumbPath: horn/left-hand-on-right-hand-in.jpg
    description: "Your left fingers work the three levers while your right hand sits inside the bell. Keep the right fingers together and slightly cupped, with their backs against the far wall. The opening should stay wide enough for the sound to pass your palm."
    practiceSteps:
      - "Sit tall and bring the mouthpiece to your lips, angled slightly downwards."
      - "Shape your right hand as if holding a little water and slide it into the bell."
      - "Check that the bell points past your body rather than into it."
  - id: horn-setting-the-small-mouthpiece
    instrument: horn
    title: "Setting the small mouthpiece"
    level: beginner
    category: technique
    order: 2
    videoPath: horn/setting-the-small-mouthpiece.mp4
    thumbPath: horn/setting-the-small-mouthpiece.jpg
    description: 'Most horn players rest about two thirds of the rim on the upper lip and one third on the lower. Say "em", keep the corners firm and the chin flat, and blow. With no levers down, your first note will probably be middle C, E or G.'
    practiceSteps:
      - "Check the position of the rim in a mirror."
      - "Buzz three easy notes on the mouthpiece alone."
      - "Listen to bottom-line E and match it on the open horn."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 4
      dynamic: mf
  - id: horn-merrily-we-roll-along-on-e-d-c
    instrument: horn
    title: "Merrily We Roll Along on E, D, C"
    level: beginner
    category: repertoire
    order: 3
    videoPath: horn/merrily-we-roll-along-on-e-d-c.mp4
    thumbPath: horn/merrily-we-roll-along-on-e-d-c.jpg
    description: "This song begins with three neighbours: E (open), D (lever 1) and middle C (open). Because E and C share a fingering, singing the tune is the best way to get it right. These fingerings are for the F horn, or the F side of a double horn."
    practiceSteps:
      - "Sing E, D, C, D, E, E, E while moving your finger."
      - 'Play that much slowly, starting each note with a gentle "too".'
      - "Finish the song, adding open G for the one higher note."
  - id: horn-telling-c-e-and-g-apart
    instrument: horn
    title: "Telling C, E and G apart"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: horn/telling-c-e-and-g-apart.mp4
    thumbPath: horn/telling-c-e-and-g-apart.jpg
    description: "The horn's long tube puts its open notes close together, so landing on the wrong one is normal at first. Learn them as the bottom, middle and top of a chord. If you miss, stop and hear the note again instead of squeezing towards it."
    practiceSteps:
      - "Play C, E and G in order, singing each one first."
      - "Take the horn away, name one of the three and try to start on it."
      - "Find second-line G from silence and hold it."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 5
      dynamic: mf
  - id: horn-five-notes-with-a-light-tongue
    instrument: horn
    title: "Five notes with a light tongue"
    level: beginner
    category: technique
    order: 5
    videoPath: horn/five-notes-with-a-light-tongue.mp4
    thumbPath: horn/five-notes-with-a-light-tongue.jpg
    description: "Add F, on lever 1, and you can walk from middle C up to G. Touch the tongue just behind the top teeth and let it fall away quickly. A heavy tongue can knock a horn note on to its neighbour."
    practiceSteps:
      - 'Play four Fs on one breath, saying "doo" for each.'
      - "Walk C, D, E, F, G and back with two notes on every step."
      - "Start F cleanly and hold it without a second push."
    exercise:
      kind: longTone
      note: "F4"
      durationSec: 5
      dynamic: mf
  - id: horn-lightly-row-and-its-skips
    instrument: horn
    title: "Lightly Row and its skips"
    level: beginner
    category: repertoire
    order: 6
    videoPath: horn/lightly-row-and-its-skips.mp4
    thumbPath: horn/lightly-row-and-its-skips.jpg
    description: "Lightly Row opens G, E, E and then F, D, D. The first skip is all open and the second is all on lever 1, so your air and lips make both moves. Relax only a little as you go down."
    practiceSteps:
      - "Buzz the two skips on the mouthpiece."
      - "Play the first four bars, checking that E does not fall to C."
      - "Play the song through and circle any skip that needs singing again."
  - id: horn-steady-air-through-a-narrow-tube
    instrument: horn
    title: "Steady air through a narrow tube"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: horn/steady-air-through-a-narrow-tube.mp4
    thumbPath: horn/steady-air-through-a-narrow-tube.jpg
    description: "The horn pushes back against your breath, which can tempt you to take in too little. Breathe in fully and silently, then blow at once without holding the air. Think of sending it all the way round the coils to your right hand."
    practiceSteps:
      - "Breathe in for two beats and blow a thin, even stream for six."
      - "Repeat with the horn on middle C, resting if you feel light-headed."
      - "Record the note and listen for a straight line of sound."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 6
      dynamic: mf
  - id: horn-climbing-to-third-space-c
    instrument: horn
    title: "Climbing to third-space C"
    level: beginner
    category: technique
    order: 8
    videoPath: horn/climbing-to-third-space-c.mp4
    thumbPath: horn/climbing-to-third-space-c.jpg
    description: "Above G come A (1 and 2), B (2) and C (open). If you have a double horn, you can add the thumb lever to these same fingerings to make them more secure. Use faster air to climb, and avoid pulling the horn towards you with your little finger."
    practiceSteps:
      - "Play G, A, G, then G, A, B, A, G."
      - "Add C when B comes easily, resting after each try."
      - "Play C major up and down with a breath at the top."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: horn-au-clair-de-la-lune-from-f
    instrument: horn
    title: "Au clair de la lune from F"
    level: beginner
    category: repertoire
    order: 9
    videoPath: horn/au-clair-de-la-lune-from-f.mp4
    thumbPath: horn/au-clair-de-la-lune-from-f.jpg
    description: "Starting on F, the first half of this French song uses F, G and A. It is a quiet night-time tune, and a good place to find the horn's mellow voice. The skip from F to A needs the second finger to join the first at just the right moment."
    practiceSteps:
      - "Alternate F and A slowly, hearing each before you play."
      - "Play F, F, F, G, A, G, then F, A, G, G, F."
      - "Repeat the phrase more softly, like an echo."
  - id: horn-emptying-and-caring-for-the-horn
    instrument: horn
    title: "Emptying and caring for the horn"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: horn/emptying-and-caring-for-the-horn.mp4
    thumbPath: horn/emptying-and-caring-for-the-horn.jpg
    description: "Water collects in the coils and makes a popping sound. Remove the main slide, tip it out and turn the horn slowly so that the rest can drain. Always hold a lever down when you move its slide, and leave stuck parts or broken strings to a repairer."
    practiceSteps:
      - "Sit down and empty the main slide over a cloth."
      - "Press each lever in turn, remove its slide, empty it and put it back."
      - "Wipe the inside of the bell and close the case fully before lifting it."
  - id: horn-slurring-the-open-chord
    instrument: horn
    title: "Slurring the open chord"
    level: beginner
    category: technique
    order: 11
    videoPath: horn/slurring-the-open-chord.mp4
    thumbPath: horn/slurring-the-open-chord.jpg
    description: 'A slur between open notes uses no tongue and no fingers. Let the vowel change from "oh" towards "ee" as you rise, and keep blowing between the notes. A small, smooth change is all that the horn needs.'
    practiceSteps:
      - "Make a gentle siren on the mouthpiece from C to G."
      - "Slur C, E, G, E, C on one breath."
      - "Repeat the pattern with lever 2 held down, then with lever 1."
  - id: horn-a-hunting-we-will-go
    instrument: horn
    title: "A-Hunting We Will Go"
    level: beginner
    category: repertoire
    order: 12
    videoPath: horn/a-hunting-we-will-go.mp4
    thumbPath: horn/a-hunting-we-will-go.jpg
    description: "Horns were played outdoors on the hunt long before they joined the orchestra, and 6/8 is the rhythm of those calls. Play this old song with that galloping feel, counting two beats in a bar and making its pairs of notes long-short. The short note leads into the next long one."
    practiceSteps:
      - "Chant the words while tapping two beats in a bar."
      - "Play the long-short rhythm on open G."
      - "Play the tune in C major, then invent an answering call on C, E and G."
  - id: horn-below-middle-c-b-b-flat-and-a
    instrument: horn
    title: "Below middle C: B, B♭ and A"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: horn/below-middle-c-b-b-flat-and-a.mp4
    thumbPath: horn/below-middle-c-b-b-flat-and-a.jpg
    description: "Going down from middle C, use lever 2 for B, lever 1 for B♭ and both for A. Open the space between your teeth a little and think of warm air. Leave the mouthpiece where it is on your upper lip."
    practiceSteps:
      - "Slur C to B, C to B♭ and C to A."
      - "Start each of the three notes by itself after a rest."
      - "Hold low A with as full a sound as your middle C."
    exercise:
      kind: longTone
      note: "A3"
      durationSec: 6
      dynamic: mf
  - id: horn-b-flat-major-and-the-e-flat-lever
    instrument: horn
    title: "B♭ major and the E♭ lever"
    level: beginner
    category: technique
    order: 14
    videoPath: horn/b-flat-major-and-the-e-flat-lever.mp4
    thumbPath: horn/b-flat-major-and-the-e-flat-lever.jpg
    description: "B♭ major needs B♭ on lever 1 and bottom-line E♭ on lever 2. Several notes in this scale share lever 1, including D, F and both B♭s. Follow the tune of the scale in your head so that you always know which you are on."
    practiceSteps:
      - "Play low B♭, D, F and upper B♭ without moving your finger."
      - "Practise D, E♭, F until the two fingers swap cleanly."
      - "Play the scale at an unhurried walking pace."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 63
      noteValue: quarter
  - id: horn-brahmss-lullaby-in-three
    instrument: horn
    title: "Brahms's Lullaby in three"
    level: beginner
    category: repertoire
    order: 15
    videoPath: horn/brahmss-lullaby-in-three.mp4
    thumbPath: horn/brahmss-lullaby-in-three.jpg
    description: "In B♭ major this lullaby begins D, D, F, and later leaps a whole octave from low B♭. Both notes of the leap use lever 1. Keep the rocking pulse gentle and prepare the upper note with air rather than a jolt."
    practiceSteps:
      - "Clap the two upbeat notes and the first four bars."
      - "Play the B♭ octave tongued, then slurred."
      - "Play the lullaby softly enough not to wake anyone."
  - id: horn-why-your-c-is-the-bands-f
    instrument: horn
    title: "Why your C is the band's F"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: horn/why-your-c-is-the-bands-f.mp4
    thumbPath: horn/why-your-c-is-the-bands-f.jpg
    description: "The horn is in F, so every note sounds a fifth lower than it is written. When the band is asked for a concert F you play C, and for concert B♭ you play F. Knowing this stops you from chasing the wrong note on a piano."
    practiceSteps:
      - "Play the F below middle C on a keyboard and match it with your middle C."
      - "Work out your written notes for concert B♭ and concert E♭."
      - "Warm up and hold your third-space C, pulling the main slide out a little if it is sharp."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 6
      dynamic: mf
  - id: horn-playing-on-the-offbeat
    instrument: horn
    title: "Playing on the offbeat"
    level: beginner
    category: technique
    order: 17
    videoPath: horn/playing-on-the-offbeat.mp4
    thumbPath: horn/playing-on-the-offbeat.jpg
    description: "In marches, horns often play between the beats while the basses play on them. Feel the silent beat as part of your pattern, and keep your lips set through it. Breathing in every rest will make you late and full of stale air."
    practiceSteps:
      - 'Tap your foot and say "and" between the taps.'
      - "Play short offbeat Es for four bars with a metronome at 72."
      - "Change between E and F every bar, breathing only every fourth bar."
  - id: horn-amazing-grace-from-middle-c
    instrument: horn
    title: "Amazing Grace from middle C"
    level: beginner
    category: repertoire
    order: 18
    videoPath: horn/amazing-grace-from-middle-c.mp4
    thumbPath: horn/amazing-grace-from-middle-c.jpg
    description: "In F major this melody starts on middle C and reaches the C above. Its long notes are the chance to show a warm horn tone. Grow through the notes before the highest C so that it feels like part of the phrase."
    practiceSteps:
      - "Play C, F, A and upper C to map the tune."
      - "Count each long note aloud before playing the verse."
      - "Play it through, breathing where the lines of the words end."
  - id: horn-how-the-right-hand-changes-pitch
    instrument: horn
    title: "How the right hand changes pitch"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: horn/how-the-right-hand-changes-pitch.mp4
    thumbPath: horn/how-the-right-hand-changes-pitch.jpg
    description: "Closing your hand in the bell lowers the pitch and darkens the tone, while opening it does the opposite. On the F side, bottom-line E tends to be flat and second-line G a little sharp. A small movement from the wrist is enough to correct either."
    practiceSteps:
      - "Hold G and slowly close and open your hand, listening to the bend."
      - "Return to your normal position and check G with a tuner."
      - "Hold E, opening the hand slightly until it is in tune."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 8
      dynamic: mf
  - id: horn-mixing-slurs-and-tongue-in-a-minor
    instrument: horn
    title: "Mixing slurs and tongue in A minor"
    level: beginner
    category: technique
    order: 20
    videoPath: horn/mixing-slurs-and-tongue-in-a-minor.mp4
    thumbPath: horn/mixing-slurs-and-tongue-in-a-minor.jpg
    description: "A natural minor uses the notes of C major, starting from low A. Use it to practise mixing slurs with tongued notes. Rotary valves change very quickly, so move the levers crisply and let the air supply the smoothness."
    practiceSteps:
      - "Play the scale all slurred."
      - "Play it with two notes slurred and two tongued."
      - "Tongue every note while keeping the flow of the slurred version."
    exercise:
      kind: scale
      key: "A"
      mode: naturalMinor
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: horn-evening-prayer-by-humperdinck
    instrument: horn
    title: "Evening Prayer by Humperdinck"
    level: beginner
    category: repertoire
    order: 21
    videoPath: horn/evening-prayer-by-humperdinck.mp4
    thumbPath: horn/evening-prayer-by-humperdinck.jpg
    description: "The overture to Hansel and Gretel opens with four horns playing this hymn-like tune. Try its opening in C major, leaving any higher phrases until later. Each note should last right up to the next, as it would on an organ."
    practiceSteps:
      - "Sing the first phrase slowly and choose one place to breathe."
      - 'Play it with the softest "doo" you can manage.'
      - "Hold a quiet G and carry that calm sound back into the tune."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 8
      dynamic: p
  - id: horn-meeting-the-b-flat-side
    instrument: horn
    title: "Meeting the B♭ side"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: horn/meeting-the-b-flat-side.mp4
    thumbPath: horn/meeting-the-b-flat-side.jpg
    description: "On most double horns the thumb lever switches to a shorter B♭ horn, where high notes lie further apart. Many players change over at second-line G♯. With the thumb down, C is open, C♯ is 2 and 3, D is 1 and 2, and E♭ is 1. On a single F horn, use 2 for that C♯ and play the D open."
    practiceSteps:
      - "Play A, B and C on each side and compare the feel."
      - "Slur from G on the F side to A on the B♭ side until the thumb moves with the fingers."
      - "Play D major, with F♯ on lever 2, changing sides at A if you have a double horn."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 1
      tempo: 69
      noteValue: quarter
  - id: horn-walking-up-the-harmonic-series
    instrument: horn
    title: "Walking up the harmonic series"
    level: intermediate
    category: technique
    order: 2
    videoPath: horn/walking-up-the-harmonic-series.mp4
    thumbPath: horn/walking-up-the-harmonic-series.jpg
    description: "From middle C the open F horn gives C, E, G, a flat B♭, C, D and E. These are harmonics 4 to 10, and the steps get smaller as you rise. Slurring through them teaches your lips exactly how far apart they are."
    practiceSteps:
      - "Hold levers 1 and 2 on the F side and slur up five harmonics from low A and back."
      - "Repeat on 1, on 2 and open, touching every harmonic."
      - "Add the next two only where the first five feel easy."
  - id: horn-webers-huntsmens-chorus
    instrument: horn
    title: "Weber's Huntsmen's Chorus"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: horn/webers-huntsmens-chorus.mp4
    thumbPath: horn/webers-huntsmens-chorus.jpg
    description: "This chorus from Der Freischütz is led by a quartet of horns. Its energy comes from a springing upbeat and tidy quick notes. Learn the melody in a key that keeps it within the staff, and keep the repeated notes light."
    practiceSteps:
      - 'Speak the rhythm of the first eight bars on "ta".'
      - "Play them slowly with the quick notes a little softer than the long ones."
      - "Raise the tempo in small steps, keeping each upbeat in time."
  - id: horn-tuning-both-sides-of-a-double-horn
    instrument: horn
    title: "Tuning both sides of a double horn"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: horn/tuning-both-sides-of-a-double-horn.mp4
    thumbPath: horn/tuning-both-sides-of-a-double-horn.jpg
    description: "A double horn is two instruments that must agree. Slide layouts differ, so trace the tubing to find which slide affects both sides and which affects only one. Keep your right hand in its usual place throughout, or you will be tuning to a moving target."
    practiceSteps:
      - "Tune third-space C on the B♭ side with the main slide."
      - "Match the same C on the F side using its own slide."
      - "Alternate the two sides on that note, then hold it and check the result."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 10
      dynamic: mf
  - id: horn-opening-up-the-low-octave
    instrument: horn
    title: "Opening up the low octave"
    level: intermediate
    category: technique
    order: 5
    videoPath: horn/opening-up-the-low-octave.mp4
    thumbPath: horn/opening-up-the-low-octave.jpg
    description: "Below low G (open on the F side) the jaw needs to come down and slightly forward. F is lever 1, E is 1 and 2, D is 1 and 3, and low C is open. Many players find F down to C♯ clearer on the B♭ side, so compare the two."
    practiceSteps:
      - "Slur from middle C down to G and on to low C, letting the jaw move."
      - "Play down the scale from middle C with a strong, steady tone."
      - "Hold low C with firm corners and an open vowel."
    exercise:
      kind: longTone
      note: "C3"
      durationSec: 8
      dynamic: mf
  - id: horn-mozarts-romance-from-k-447
    instrument: horn
    title: "Mozart's Romance from K. 447"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: horn/mozarts-romance-from-k-447.mp4
    thumbPath: horn/mozarts-romance-from-k-447.jpg
    description: "The slow movement of Mozart's Third Horn Concerto is a song without words. It was written for horn in E♭, so choose an edition with a part for horn in F, where it reads in E♭ major. Lean on the start of each slur and ease away from its end."
    practiceSteps:
      - "Play E♭ major smoothly, with A♭ on 2 and 3."
      - "Sing the opening theme and mark the high point of each phrase."
      - "Play it with phrase endings softer than the notes before them."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: horn-first-notes-after-a-long-rest
    instrument: horn
    title: "First notes after a long rest"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: horn/first-notes-after-a-long-rest.mp4
    thumbPath: horn/first-notes-after-a-long-rest.jpg
    description: "Horn parts often ask for a quiet entry after many silent bars. Use the same routine every time: hear the pitch, breathe in tempo, set the lips and play without a pause. Waiting with the air held is what makes a note stutter."
    practiceSteps:
      - "Choose five notes and start each once, lowering the horn between them."
      - "Count four bars of rest before each start and note whether any miss was high or low."
      - "Enter softly on A and keep it steady."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 8
      dynamic: p
  - id: horn-crossing-the-low-break-in-g
    instrument: horn
    title: "Crossing the low break in G"
    level: intermediate
    category: technique
    order: 8
    videoPath: horn/crossing-the-low-break-in-g.mp4
    thumbPath: horn/crossing-the-low-break-in-g.jpg
    description: "Most players have a place just below middle C where the embouchure needs to shift. The aim is to pass through it without a hole in the sound. Slow scales in both directions teach the jaw to move gradually."
    practiceSteps:
      - "Slur down from middle C by half steps and find where the tone weakens."
      - "Slur back and forth over three notes around that spot."
      - "Play G major from low G, matching the lower notes to the upper ones."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: eighth
  - id: horn-mendelssohns-nocturne
    instrument: horn
    title: "Mendelssohn's Nocturne"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: horn/mendelssohns-nocturne.mp4
    thumbPath: horn/mendelssohns-nocturne.jpg
    description: "In the Nocturne from A Midsummer Night's Dream, a horn sings over bassoons while the lovers sleep. The original is for horn in E, so use a part transposed for F and take just the opening for now. A comfortable, flowing piano lasts much longer than a pinched one."
    practiceSteps:
      - "Mark breaths in the first eight bars before you play."
      - "Practise the dotted figures slowly so that they stay gentle."
      - "Hold a soft B, then play the opening with the same ease."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 12
      dynamic: p
  - id: horn-reading-horn-in-e-flat
    instrument: horn
    title: "Reading horn in E♭"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: horn/reading-horn-in-e-flat.mp4
    thumbPath: horn/reading-horn-in-e-flat.jpg
    description: "Older parts name the key of the horn that the composer expected. For horn in E♭, play every note a whole step lower than written. A passage that looks like C major therefore comes out in your B♭ major."
    practiceSteps:
      - "Read C, E, G and play B♭, D, F."
      - "Transpose a beginner's tune down a whole step without writing it out."
      - "Picture a C major scale on the page while you play B♭ major."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: horn-your-first-stopped-notes
    instrument: horn
    title: "Your first stopped notes"
    level: intermediate
    category: technique
    order: 11
    videoPath: horn/your-first-stopped-notes.mp4
    thumbPath: horn/your-first-stopped-notes.jpg
    description: "A plus sign over a note means sealing the bell with your right hand to get a thin, metallic sound. Use the F side and finger a half step below the written note. It takes a tight seal and firm air; smaller hands may find a brass stopping mute easier."
    practiceSteps:
      - "Play an open G and fix its pitch in your ear."
      - "Close the bell with the heel of your hand, finger F♯ and blow until you hear G again."
      - "Alternate open and stopped G, resting after every few notes."
  - id: horn-handels-water-music-hornpipe
    instrument: horn
    title: "Handel's Water Music hornpipe"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: horn/handels-water-music-hornpipe.mp4
    thumbPath: horn/handels-water-music-hornpipe.jpg
    description: "In the Alla Hornpipe, the horns answer the trumpets' tune. It has three broad beats in a bar, and syncopations that need a little space before them. Think of a dance outdoors, bright and buoyant rather than loud."
    practiceSteps:
      - "Clap the theme while counting three half notes to a bar."
      - "Play it in a comfortable key, lifting the note before each syncopation."
      - "Listen to the trumpets' phrase on a recording and copy their note lengths."
  - id: horn-sound-that-reaches-the-audience
    instrument: horn
    title: "Sound that reaches the audience"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: horn/sound-that-reaches-the-audience.mp4
    thumbPath: horn/sound-that-reaches-the-audience.jpg
    description: "Your bell faces backwards, so listeners hear you mostly by reflection. That softens the start of each note and can make you seem late. Playing that feels slightly too clear from your chair is often just right in the hall."
    practiceSteps:
      - "Record a scale with the phone behind you, then from well in front."
      - "Repeat with a slightly more open hand and a clearer tongue."
      - "Hold a ringing G at forte without letting the tone turn brassy."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 10
      dynamic: f
  - id: horn-even-rotors-in-a-chromatic-scale
    instrument: horn
    title: "Even rotors in a chromatic scale"
    level: intermediate
    category: technique
    order: 14
    videoPath: horn/even-rotors-in-a-chromatic-scale.mp4
    thumbPath: horn/even-rotors-in-a-chromatic-scale.jpg
    description: "Levers move only a short way, so easy changes tend to rush ahead of awkward ones. The hardest spot is usually G to G♯, where the thumb and two fingers move together. Keep your fingertips on the ends of the levers."
    practiceSteps:
      - "Repeat F♯, G, G♯, A slowly until there is no extra blip."
      - "Slur from middle C to the C above in long-short rhythm, then short-long."
      - "Play the scale in level eighth notes."
    exercise:
      kind: scale
      key: "C"
      mode: chromatic
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: horn-the-call-that-opens-schuberts-ninth
    instrument: horn
    title: "The call that opens Schubert's Ninth"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: horn/the-call-that-opens-schuberts-ninth.mp4
    thumbPath: horn/the-call-that-opens-schuberts-ninth.jpg
    description: "Two horns in unison begin the Great C major Symphony with nobody else playing. The part is for horn in C, played a fourth lower than written, so your first note is G. Its accents are gentle weights within a quiet line."
    practiceSteps:
      - "Count eighth notes through the eight-bar theme so that the dotted rhythms are exact."
      - "Play it with accents made by the air alone."
      - "Record it and play along, trying to sound like one horn."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 12
      dynamic: p
  - id: horn-tuning-the-third-of-a-chord
    instrument: horn
    title: "Tuning the third of a chord"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: horn/tuning-the-third-of-a-chord.mp4
    thumbPath: horn/tuning-the-third-of-a-chord.jpg
    description: "Horns often hold the middle note that makes a chord major or minor. A major third sounds purest slightly lower than a tuner shows, and a minor third slightly higher. Make these small changes with the right hand while you listen."
    practiceSteps:
      - "Sound a concert F on a keyboard and play your E above it until the chord is calm."
      - "Change to E♭ and open the hand a little to settle the minor third."
      - "Hold E♭ alone at the tuner's centre and notice the difference."
    exercise:
      kind: longTone
      note: "Eb4"
      durationSec: 12
      dynamic: mp
  - id: horn-two-octaves-up-to-top-space-e
    instrument: horn
    title: "Two octaves up to top-space E"
    level: intermediate
    category: technique
    order: 17
    videoPath: horn/two-octaves-up-to-top-space-e.mp4
    thumbPath: horn/two-octaves-up-to-top-space-e.jpg
    description: "E major joins your low register to the top of the staff. On the B♭ side, D♯ is lever 1 and top E is lever 2. Coming up from the low notes, make sure that the jaw returns to its usual position before the second octave."
    practiceSteps:
      - "Play the low octave slowly, naming all four sharps."
      - 'Slur from B up to top E, letting the vowel narrow to "ee".'
      - "Join both octaves without lifting the mouthpiece from your lips."
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 2
      tempo: 69
      noteValue: quarter
  - id: horn-saint-saenss-romance-op-36
    instrument: horn
    title: "Saint-Saëns's Romance, Op. 36"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: horn/saint-saenss-romance-op-36.mp4
    thumbPath: horn/saint-saenss-romance-op-36.jpg
    description: "This short piece for horn is a lesson in simple, elegant phrasing. Its repeated ideas need direction, or they sound like an exercise. Decide which note each phrase is travelling to, and save your fullest tone for the middle section."
    practiceSteps:
      - "Pencil an arrow towards the goal of each opening phrase."
      - "Buzz the widest slurs, then play them without a bulge on the upper note."
      - "Play the first section in strict time, then allow a little freedom at the phrase ends."
  - id: horn-low-parts-in-the-bass-clef
    instrument: horn
    title: "Low parts in the bass clef"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: horn/low-parts-in-the-bass-clef.mp4
    thumbPath: horn/low-parts-in-the-bass-clef.jpg
    description: "Second and fourth horn parts often drop into the bass clef. In modern notation the notes sound a fifth lower, just as in treble, and middle C sits on the ledger line above the staff. In old notation they are printed an octave lower, so suspect it if a part looks impossibly deep."
    practiceSteps:
      - "Write the scale from middle C down to low C in both clefs."
      - "Play from the bass-clef version, naming each note."
      - "Find fourth-line F in the bass clef and hold it."
    exercise:
      kind: longTone
      note: "F3"
      durationSec: 10
      dynamic: mf
  - id: horn-wide-slurs-without-stray-notes
    instrument: horn
    title: "Wide slurs without stray notes"
    level: intermediate
    category: technique
    order: 20
    videoPath: horn/wide-slurs-without-stray-notes.mp4
    thumbPath: horn/wide-slurs-without-stray-notes.jpg
    description: "Between the two notes of an octave slur lie several harmonics waiting to sound. Keep the air moving on the lower note and make the change late and fast. A fingering change must happen at exactly that instant."
    practiceSteps:
      - "Slur from middle C to the C above, deliberately touching every harmonic."
      - "Speed up the middle notes until they vanish."
      - "Slur octaves on A, B♭ and D, keeping the upper note no louder than the lower."
  - id: horn-franz-strausss-nocturno
    instrument: horn
    title: "Franz Strauss's Nocturno"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: horn/franz-strausss-nocturno.mp4
    thumbPath: horn/franz-strausss-nocturno.jpg
    description: "Franz Strauss, the father of Richard, was a celebrated horn player, and his Nocturno lies beautifully on the instrument. Its opening wants long, warm lines in a key with several flats. Secure the key first so that you can think about singing."
    practiceSteps:
      - "Play A♭ major slowly, listening to each change involving levers 2 and 3."
      - "Learn the opening phrase without its ornaments, taking any high notes down an octave for now."
      - "Restore the details and let the phrase relax as it falls."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: eighth
  - id: horn-building-towards-top-c
    instrument: horn
    title: "Building towards top C"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: horn/building-towards-top-c.mp4
    thumbPath: horn/building-towards-top-c.jpg
    description: "Above the staff, success comes from a small, supple lip opening and fast air. Pressure gives a quick result and then takes your endurance away. Add one half step only when the previous one is easy, and stop at any pain."
    practiceSteps:
      - "Slur a scale up to G above the staff on the B♭ side, then rest as long as you played."
      - "Extend it to A, B♭ and beyond only while the tone stays free."
      - "Hold that G at a comfortable volume and finish with low notes."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 8
      dynamic: mf
  - id: horn-lip-trills-from-the-slow-end
    instrument: horn
    title: "Lip trills from the slow end"
    level: advanced
    category: technique
    order: 2
    videoPath: horn/lip-trills-from-the-slow-end.mp4
    thumbPath: horn/lip-trills-from-the-slow-end.jpg
    description: "A whole-step lip trill is a very fast slur between neighbouring harmonics. Third-space C to D on the open F horn is a good place to learn it. Aim for the point between the two notes, where the smallest movement flips the pitch."
    practiceSteps:
      - "Slur C to D in quarter notes, eighth notes and triplets at 60."
      - "Play short, fast flicks of three notes, then five."
      - "Sustain a trill for two beats with a still jaw and a steady stream of air."
  - id: horn-the-rondo-of-mozarts-fourth
    instrument: horn
    title: "The rondo of Mozart's Fourth"
    level: advanced
    category: repertoire
    order: 3
    videoPath: horn/the-rondo-of-mozarts-fourth.mp4
    thumbPath: horn/the-rondo-of-mozarts-fourth.jpg
    description: "The finale of K. 495 is a hunting piece in 6/8 for horn in E♭, which puts you in B♭ major. The repeated eighth notes must bounce without rushing. Keep the dynamic modest so that the tongue can stay close to the teeth."
    practiceSteps:
      - "Play B♭ major lightly, thinking in groups of three."
      - "Practise the theme slurred to check the air, then add the printed tonguing."
      - "Record it at tempo and check that every upbeat is the same length."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 120
      noteValue: eighth
  - id: horn-transposing-for-horn-in-d-e-and-c
    instrument: horn
    title: "Transposing for horn in D, E and C"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: horn/transposing-for-horn-in-d-e-and-c.mp4
    thumbPath: horn/transposing-for-horn-in-d-e-and-c.jpg
    description: "Horn in E is a half step down, horn in D a minor third down and horn in C a fourth down. Classical parts mostly use the natural harmonics, so read them as degrees of a scale instead of moving each note. Written C major becomes B, A or G major."
    practiceSteps:
      - "Play a simple C, E, G fanfare in each of the three transpositions."
      - "Sight-read eight bars for horn in D, naming the scale degrees first."
      - "Play two octaves of A major to settle that key under your fingers."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 2
      tempo: 80
      noteValue: eighth
  - id: horn-stopped-horn-and-echo-horn
    instrument: horn
    title: "Stopped horn and echo horn"
    level: advanced
    category: technique
    order: 5
    videoPath: horn/stopped-horn-and-echo-horn.mp4
    thumbPath: horn/stopped-horn-and-echo-horn.jpg
    description: "A fully stopped note is fingered a half step lower and has a metallic edge. Echo horn uses a nearly closed hand, which lowers the pitch, so you finger a half step higher and get a veiled, distant sound. Learn both so that you can choose the colour the composer asks for."
    practiceSteps:
      - "Play A open, then stopped with the F-side G♯ fingering."
      - "Finger B♭ and close the hand just enough to bring it down to A."
      - "Cycle through all three colours with a tuner, keeping one pitch."
  - id: horn-richard-strausss-first-concerto
    instrument: horn
    title: "Richard Strauss's First Concerto"
    level: advanced
    category: repertoire
    order: 6
    videoPath: horn/richard-strausss-first-concerto.mp4
    thumbPath: horn/richard-strausss-first-concerto.jpg
    description: "The solo part opens with an unaccompanied fanfare and soon turns to a long lyrical theme. The concerto is in E♭ major, which is B♭ major on the F horn. The fanfare must keep its brilliance all the way down to the lowest note."
    practiceSteps:
      - "Once high B♭ comes freely, play B♭ major over two octaves with an equally full tone throughout."
      - "Start the fanfare's first note five times from silence, resting between tries."
      - "Play the fanfare and then the lyrical theme, changing character without changing your posture."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 2
      tempo: 88
      noteValue: eighth
  - id: horn-power-in-the-pedal-register
    instrument: horn
    title: "Power in the pedal register"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: horn/power-in-the-pedal-register.mp4
    thumbPath: horn/power-in-the-pedal-register.jpg
    description: "Low horn playing needs a firm frame around a large, relaxed opening. Letting everything go slack produces a note that cannot be tuned or heard. Below low C, use the F side: B is 2, B♭ is 1, A is 1 and 2, and G is 1 and 3."
    practiceSteps:
      - "Descend by half steps from low C, making a crescendo on each note."
      - "Tongue four clear notes on each pitch without moving the jaw."
      - "Hold the A below low C with a focused forte."
    exercise:
      kind: longTone
      note: "A2"
      durationSec: 8
      dynamic: f
  - id: horn-double-tonguing-without-splits
    instrument: horn
    title: "Double tonguing without splits"
    level: advanced
    category: technique
    order: 8
    videoPath: horn/double-tonguing-without-splits.mp4
    thumbPath: horn/double-tonguing-without-splits.jpg
    description: 'On horn, a hard "k" disturbs the air enough to tip a note on to the next harmonic. Use "doo-goo", with the "goo" made as far forward in the mouth as you can. Keep the notes long while you learn, since speed will shorten them for you.'
    practiceSteps:
      - 'Play repeated Gs with "goo" alone until they start cleanly.'
      - "Alternate the syllables in bursts of five notes."
      - "Double tongue C major from middle C, making the levers meet each syllable."
    exercise:
      kind: scale
      key: C
      mode: major
      octaves: 1
      tempo: 138
      noteValue: eighth
  - id: horn-the-solo-in-tchaikovskys-fifth
    instrument: horn
    title: "The solo in Tchaikovsky's Fifth"
    level: advanced
    category: repertoire
    order: 9
    videoPath: horn/the-solo-in-tchaikovskys-fifth.mp4
    thumbPath: horn/the-solo-in-tchaikovskys-fifth.jpg
    description: "The slow movement's horn solo unfolds in 12/8 over quiet strings. Tchaikovsky marks many changes of pace, and they make sense only against a clear underlying pulse. Pay special attention to the duplets, which should broaden across the beat."
    practiceSteps:
      - "Play the solo in strict time with an eighth-note click."
      - "Add the marked tempo changes and plan a breath before each rise."
      - "Practise the soft opening A until you can begin it calmly and keep it in tune."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 14
      dynamic: p
  - id: horn-pianissimo-at-the-top-of-the-staff
    instrument: horn
    title: "Pianissimo at the top of the staff"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: horn/pianissimo-at-the-top-of-the-staff.mp4
    thumbPath: horn/pianissimo-at-the-top-of-the-staff.jpg
    description: "A very soft high note still needs fast air, only less of it. If you pinch to get quiet, the note goes sharp or cuts out. Find it at an easy volume first, and keep that freedom as you reduce the sound."
    practiceSteps:
      - "Play top-space E at mezzo forte and fade over eight beats."
      - "Restart it at the final volume with a breath attack."
      - "Add a tiny touch of tongue and hold the note very softly."
    exercise:
      kind: longTone
      note: "E5"
      durationSec: 14
      dynamic: pp
  - id: horn-hand-horn-playing-without-valves
    instrument: horn
    title: "Hand horn: playing without valves"
    level: advanced
    category: technique
    order: 11
    videoPath: horn/hand-horn-playing-without-valves.mp4
    thumbPath: horn/hand-horn-playing-without-valves.jpg
    description: "Before valves, players filled the gaps between harmonics by shading the bell with the hand. Trying it shows you which notes Mozart and Beethoven expected to sound covered. On the open F horn, partly closing the bell turns C into B and a deeper closure turns the flat B♭ into A."
    practiceSteps:
      - "Bend third-space C down to B and back with the hand alone."
      - "Play G, A, B, C, D, E without levers, evening out the volume."
      - "Play a Classical phrase this way, then keep its shading when you use the valves."
  - id: horn-the-alphorn-call-in-brahmss-first
    instrument: horn
    title: "The alphorn call in Brahms's First"
    level: advanced
    category: repertoire
    order: 12
    videoPath: horn/the-alphorn-call-in-brahmss-first.mp4
    thumbPath: horn/the-alphorn-call-in-brahmss-first.jpg
    description: "In the finale of Brahms's First Symphony, the horn's call breaks through a dark introduction. It is for horn in C, so the written opening E, D, C, G becomes B, A, G, D. The long notes need to glow to their very end, and the short note must not be clipped."
    practiceSteps:
      - "Play the call while subdividing every long note in your head."
      - "Repeat it at a broad forte, with no edge in the tone."
      - "Hold the opening B and check that it neither fades nor rises."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 12
      dynamic: f
  - id: horn-pacing-a-long-horn-part
    instrument: horn
    title: "Pacing a long horn part"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: horn/pacing-a-long-horn-part.mp4
    thumbPath: horn/pacing-a-long-horn-part.jpg
    description: "Endurance is largely a matter of spending less. Take the rim off your lips in every rest, and play accompanying notes at the level they deserve. Swelling, numbness or an airy tone means that it is time to stop for the day."
    practiceSteps:
      - "Mark the solos, doubled passages and rests in one demanding part."
      - "Play it through, using full strength only where you are exposed."
      - "Rest, then check your freshness with a long, quiet G."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 20
      dynamic: p
  - id: horn-arpeggios-for-the-second-horn
    instrument: horn
    title: "Arpeggios for the second horn"
    level: advanced
    category: technique
    order: 14
    videoPath: horn/arpeggios-for-the-second-horn.mp4
    thumbPath: horn/arpeggios-for-the-second-horn.jpg
    description: "Classical second horn parts leap rapidly between the low and middle registers. There is no time for a large shift, so find a setting from which both are within reach. Give the lower notes extra air, since they carry less well."
    practiceSteps:
      - "Play C, G, C, E, G, C upwards from low C, slowly and evenly."
      - "Mix the order so that you skip a harmonic each time."
      - "Play two octaves of C major quickly, keeping the lowest notes as clear as the highest."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 2
      tempo: 100
      noteValue: eighth
  - id: horn-till-eulenspiegels-horn-call
    instrument: horn
    title: "Till Eulenspiegel's horn call"
    level: advanced
    category: repertoire
    order: 15
    videoPath: horn/till-eulenspiegels-horn-call.mp4
    thumbPath: horn/till-eulenspiegels-horn-call.jpg
    description: "Richard Strauss's joker enters with a figure that starts in a different part of the bar each time it repeats. The call then tumbles down to the bottom of the horn. Exact counting creates the joke, and the last low notes must arrive on time."
    practiceSteps:
      - "Speak the call against a steady 6/8 pulse."
      - "Learn the descent backwards, adding one note at a time before the final low C."
      - "Join the halves slowly, then add the marked quickening."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 96
      noteValue: eighth
  - id: horn-choosing-fingerings-by-ear
    instrument: horn
    title: "Choosing fingerings by ear"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: horn/choosing-fingerings-by-ear.mp4
    thumbPath: horn/choosing-fingerings-by-ear.jpg
    description: "Most notes on a double horn have several fingerings, each with its own tuning. Fifth and tenth harmonics lie flat, while combinations of 1 and 2 tend to be sharp and can often be replaced by 3. Choose for pitch in slow music and for ease in fast music."
    practiceSteps:
      - "Compare fourth-line D on the open F side, then with thumb and 1 and 2, then thumb and 3."
      - "Note the tuning of each and do the same for second-space A."
      - "Hold D on the fingering that needs the least correction."
    exercise:
      kind: longTone
      note: "D5"
      durationSec: 12
      dynamic: mf
  - id: horn-rips-and-brassy-cuivre
    instrument: horn
    title: "Rips and brassy cuivré"
    level: advanced
    category: technique
    order: 17
    videoPath: horn/rips-and-brassy-cuivre.mp4
    thumbPath: horn/rips-and-brassy-cuivre.jpg
    description: "A rip sweeps through the harmonics between two notes, and it sounds richest on a long fingering. Cuivré asks for a brassy edge, made with faster air rather than extra pressure. Both are loud, so keep the work brief and the bell away from anyone's ears."
    practiceSteps:
      - "Slur slowly from middle C to the C above on the F side, sounding every harmonic."
      - "Compress the sweep into one beat and land firmly on the top note."
      - "Play a few short brassy Gs, then recover with soft, round ones."
  - id: horn-ravels-pavane-for-horn-in-g
    instrument: horn
    title: "Ravel's Pavane for horn in G"
    level: advanced
    category: repertoire
    order: 18
    videoPath: horn/ravels-pavane-for-horn-in-g.mp4
    thumbPath: horn/ravels-pavane-for-horn-in-g.jpg
    description: "The orchestral Pavane pour une infante défunte opens with a high, quiet horn melody. It is written for horn in G, so you play a whole step above the printed notes. The line should seem to float, with no accent at the changes of note."
    practiceSteps:
      - "Learn the melody an octave lower to settle the transposition."
      - "Practise the first entry at pitch, with a full rest between tries."
      - "Play the whole solo against steady eighth notes, allowing time for quiet breaths."
    exercise:
      kind: longTone
      note: "D5"
      durationSec: 16
      dynamic: pp
  - id: horn-playing-as-one-of-four-horns
    instrument: horn
    title: "Playing as one of four horns"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: horn/playing-as-one-of-four-horns.mp4
    thumbPath: horn/playing-as-one-of-four-horns.jpg
    description: "Traditionally the first and third horns play high, and the second and fourth low. A section sounds richest when the low parts are generous and everyone copies the first horn's starts and releases. Breathing together does more for ensemble than watching does."
    practiceSteps:
      - "Record the lowest line of a four-part chorale with a full tone."
      - "Play each upper line against it, adjusting thirds with your hand."
      - "Hold low G as if three other players were tuning to you."
    exercise:
      kind: longTone
      note: "G3"
      durationSec: 16
      dynamic: mf
  - id: horn-fast-runs-across-the-thumb-change
    instrument: horn
    title: "Fast runs across the thumb change"
    level: advanced
    category: technique
    order: 20
    videoPath: horn/fast-runs-across-the-thumb-change.mp4
    thumbPath: horn/fast-runs-across-the-thumb-change.jpg
    description: "In a quick run, switching sides at the usual place can make a clumsy fingering. It is often cleaner to stay on the B♭ side further down, where F is open, E is 2 and D is 1 and 2. Check second-line G on lever 1, and write your choice in the part."
    practiceSteps:
      - "Play one octave of D major from the D above middle C, with your normal change of side."
      - "Play that octave entirely on the B♭ side, with F♯ on 1 and 2, and compare."
      - "Add the octave below for a two-octave run, keeping low F♯ and G on the F side."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 2
      tempo: 112
      noteValue: eighth
  - id: horn-siegfrieds-horn-call
    instrument: horn
    title: "Siegfried's horn call"
    level: advanced
    category: repertoire
    order: 21
    videoPath: horn/siegfrieds-horn-call.mp4
    thumbPath: horn/siegfrieds-horn-call.jpg
    description: "Wagner's hero plays this call alone, so you supply the pulse, the drama and the silences. It gathers speed and ends on top C. Keep the early phrases easy and ringing, or there will be nothing left for the finish."
    practiceSteps:
      - "Play the opening figure at mezzo forte until its lilt is secure."
      - "Rehearse the acceleration an octave lower, marking where each new speed begins."
      - "Try the ending at pitch no more than three times, with a long rest after each."
