# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: bassoon-a-crow-from-the-reed
    instrument: bassoon
    title: "A crow from the reed"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: bassoon/a-crow-from-the-reed.mp4
    thumbPath: bassoon/a-crow-from-the-reed.jpg
    description: "Soak the reed in clean water for a couple of minutes before you play. With loose lips near the first wire, it should make a rattling mix of high and low sounds called a crow. A single thin squeak usually means that you are squeezing it."
    practiceSteps:
      - "Cover your teeth lightly with your lips and take in about two-thirds of the blades."
      - "Blow firmly, loosening your jaw until the low rattle appears."
      - "Fit the reed on the bocal, the curved metal tube, and hold a steady sound."
  - id: bassoon-seat-strap-bocal-and-open-f
    instrument: bassoon
    title: "Seat strap, bocal and open F"
    level: beginner
    category: technique
    order: 2
    videoPath: bassoon/seat-strap-bocal-and-open-f.mp4
    thumbPath: bassoon/seat-strap-bocal-and-open-f.jpg
    description: "Ask a teacher to show you how the joints fit together before you try it alone. Sit on the seat strap and adjust it until the reed comes to your mouth with your head level. Always hold the bocal close to its cork, as it bends easily, and line up its tiny hole with the pad. Your first note, F on the fourth line of the bass clef, needs only your left thumb on the whisper key."
    practiceSteps:
      - "Let the bassoon lean across you, resting on the base of your left index finger."
      - "Press the whisper key and see that its pad closes the hole on the bocal."
      - "Play F for four beats, three times."
    exercise:
      kind: longTone
      note: "F3"
      durationSec: 4
      dynamic: mf
  - id: bassoon-hot-cross-buns-on-e-d-and-c
    instrument: bassoon
    title: "Hot Cross Buns on E, D and C"
    level: beginner
    category: repertoire
    order: 3
    videoPath: bassoon/hot-cross-buns-on-e-d-and-c.mp4
    thumbPath: bassoon/hot-cross-buns-on-e-d-and-c.jpg
    description: "From open F, cover one left-hand hole for E, two for D and three for C, keeping the whisper key down. These are all you need for Hot Cross Buns, which falls E, D, C. Use the soft pads of your fingers, since the tips are too narrow to seal well."
    practiceSteps:
      - "Walk down from F to C, feeling the rim of each hole."
      - "Play E, D, C twice, holding the C for two beats."
      - "Learn the rest of the tune by ear, with its repeated Cs and Ds."
    exercise:
      kind: longTone
      note: "C3"
      durationSec: 4
      dynamic: mf
  - id: bassoon-soft-lips-and-a-dropped-jaw
    instrument: bassoon
    title: "Soft lips and a dropped jaw"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: bassoon/soft-lips-and-a-dropped-jaw.mp4
    thumbPath: bassoon/soft-lips-and-a-dropped-jaw.jpg
    description: 'The bassoon embouchure is a soft ring, with much less pressure than you might expect. Say "oh", let your jaw hang comfortably and bring the corners of your mouth towards the reed. The lips seal in the air while the reed stays free to buzz.'
    practiceSteps:
      - 'Make the "oh" shape in a mirror, keeping your cheeks in.'
      - "Play D, squeeze slightly to hear it thin out, then let go."
      - "Hold the fuller sound for six beats."
    exercise:
      kind: longTone
      note: "D3"
      durationSec: 6
      dynamic: mf
  - id: bassoon-tonguing-with-a-gentle-dah
    instrument: bassoon
    title: "Tonguing with a gentle dah"
    level: beginner
    category: technique
    order: 5
    videoPath: bassoon/tonguing-with-a-gentle-dah.mp4
    thumbPath: bassoon/tonguing-with-a-gentle-dah.jpg
    description: 'Touch the tip of the reed with the spot just behind the tip of your tongue, and pull away as if saying "dah". Keep blowing between the notes. If your jaw bounces, each note will start with a scoop in pitch.'
    practiceSteps:
      - "Hold C and interrupt it four times with your tongue."
      - "Repeat in front of a mirror until your chin stays still."
      - "Tongue four quarter notes each on C, D, E and F."
  - id: bassoon-au-clair-de-la-lune-in-bass-clef
    instrument: bassoon
    title: "Au clair de la lune in bass clef"
    level: beginner
    category: repertoire
    order: 6
    videoPath: bassoon/au-clair-de-la-lune-in-bass-clef.mp4
    thumbPath: bassoon/au-clair-de-la-lune-in-bass-clef.jpg
    description: "In the bass clef, C sits in the second space, D on the middle line and E in the third space. The first line of this French tune uses just those notes: C, C, C, D, E, D, C, E, D, D, C. Watch for the skip from C to E, where two fingers lift together."
    practiceSteps:
      - "Point to each note on the staff and name it aloud."
      - "Practise C to E until no D sneaks in."
      - "Play the line twice, tonguing every note."
  - id: bassoon-filling-a-long-tube-with-air
    instrument: bassoon
    title: "Filling a long tube with air"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: bassoon/filling-a-long-tube-with-air.mp4
    thumbPath: bassoon/filling-a-long-tube-with-air.jpg
    description: "The bassoon folds about two and a half metres of tube into its body, and it responds to broad, warm air. Breathe in low, as at the start of a yawn, and blow as though misting a window. A note that wobbles or sags usually needs steadier air, especially E."
    practiceSteps:
      - "Sit tall and breathe in for two beats, feeling your waist expand."
      - "Hold E for six beats with the same strength to the end."
      - "Rest and repeat, pausing longer if you feel light-headed."
    exercise:
      kind: longTone
      note: "E3"
      durationSec: 6
      dynamic: mf
  - id: bassoon-down-the-right-hand-to-low-f
    instrument: bassoon
    title: "Down the right hand to low F"
    level: beginner
    category: technique
    order: 8
    videoPath: bassoon/down-the-right-hand-to-low-f.mp4
    thumbPath: bassoon/down-the-right-hand-to-low-f.jpg
    description: "From C, add your right index finger for B and the middle finger for A. Your ring finger presses a key for G, and your little finger adds another for low F. As the right hand stretches, take care that the left ring finger does not slip off its hole."
    practiceSteps:
      - "Step down C, B, A, G with the whisper key held."
      - "Add low F, letting your jaw drop a little more."
      - "Leap from C to G, landing three fingers at once."
    exercise:
      kind: longTone
      note: "G2"
      durationSec: 6
      dynamic: mf
  - id: bassoon-lightly-row-from-low-g
    instrument: bassoon
    title: "Lightly Row from low G"
    level: beginner
    category: repertoire
    order: 9
    videoPath: bassoon/lightly-row-from-low-g.mp4
    thumbPath: bassoon/lightly-row-from-low-g.jpg
    description: "Starting on D, this song falls D, B, B and C, A, A before climbing from low G. It passes the tune between your two hands. Keep the right fingers just above their holes so they can find them again without a search."
    practiceSteps:
      - "Alternate D with B, then C with A."
      - "Play G, A, B, C, D in even quarter notes."
      - "Play the song, breathing after every fourth bar."
  - id: bassoon-b-flat-and-your-first-full-scale
    instrument: bassoon
    title: "B♭ and your first full scale"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: bassoon/b-flat-and-your-first-full-scale.mp4
    thumbPath: bassoon/b-flat-and-your-first-full-scale.jpg
    description: "For B♭, finger A and add the B♭ key with your right thumb. That completes F major, from low F with nearly everything closed to open F with only the whisper key. Let the right thumb hover near its keys and leave the weight to the strap."
    practiceSteps:
      - "Alternate A and B♭, moving only your thumb."
      - "Go from B♭ to C, lifting thumb and fingers together."
      - "Play F major up and down with the same full air on every note."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: bassoon-half-holing-the-upper-g
    instrument: bassoon
    title: "Half-holing the upper G"
    level: beginner
    category: technique
    order: 11
    videoPath: bassoon/half-holing-the-upper-g.mp4
    thumbPath: bassoon/half-holing-the-upper-g.jpg
    description: "The G in the top space is low G with the left index hole about half open. Roll the finger towards its neighbour and keep the whisper key down. Most players also add the upper of the two left little-finger keys, which steadies this sharp note."
    practiceSteps:
      - "Roll your index finger open and shut without lifting it."
      - "Play low G then upper G, opening more if it growls and less if it squeaks."
      - "Move slowly between open F and upper G."
    exercise:
      kind: longTone
      note: "G3"
      durationSec: 6
      dynamic: mf
  - id: bassoon-ode-to-joy-up-to-the-half-hole
    instrument: bassoon
    title: "Ode to Joy up to the half-hole"
    level: beginner
    category: repertoire
    order: 12
    videoPath: bassoon/ode-to-joy-up-to-the-half-hole.mp4
    thumbPath: bassoon/ode-to-joy-up-to-the-half-hole.jpg
    description: "Begin on E and Beethoven's tune goes E, E, F, G, G, F, E, D. The step from F to G brings down both hands at once, with the index finger landing already half open. Slow practice of that one change makes the rest easy."
    practiceSteps:
      - "Finger F to G silently ten times, checking the half-hole."
      - "Play the first four bars, keeping G no louder than F."
      - "Add the next four bars, which end on C."
  - id: bassoon-whisper-key-off-for-a-b-flat-and-c
    instrument: bassoon
    title: "Whisper key off for A, B♭ and C"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: bassoon/whisper-key-off-for-a-b-flat-and-c.mp4
    thumbPath: bassoon/whisper-key-off-for-a-b-flat-and-c.jpg
    description: 'Upper A, B♭, B and middle C use the same fingers as the octave below, with the whisper key released and the index hole closed. Faster air and an "oo" shape hold them up. If one drops down, add air before you think of tightening your lips.'
    practiceSteps:
      - "Play low A, rest, then play upper A with your thumb off."
      - "Do the same with B♭, B and C."
      - 'Play C major, saying "half-hole" to yourself at G and "thumb off" at A.'
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: bassoon-forked-e-flat-and-the-b-flat-scale
    instrument: bassoon
    title: "Forked E♭ and the B♭ scale"
    level: beginner
    category: technique
    order: 14
    videoPath: bassoon/forked-e-flat-and-the-b-flat-scale.mp4
    thumbPath: bassoon/forked-e-flat-and-the-b-flat-scale.jpg
    description: "E♭ in the staff uses the whisper key with your left index and ring fingers, leaving the middle hole open. It is an unsteady note on many bassoons. Adding a right-hand finger and the B♭ key often settles it, so ask your teacher which finger suits yours."
    practiceSteps:
      - "Alternate D and E♭, swapping the middle and ring fingers cleanly."
      - "Hold E♭ until its pitch stays still."
      - "Play B♭ major, the scale that bands often warm up on."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: bassoon-twinkle-twinkle-with-an-e-flat
    instrument: bassoon
    title: "Twinkle, Twinkle with an E♭"
    level: beginner
    category: repertoire
    order: 15
    videoPath: bassoon/twinkle-twinkle-with-an-e-flat.mp4
    thumbPath: bassoon/twinkle-twinkle-with-an-e-flat.jpg
    description: "From the B♭ on the second line, this tune jumps to open F, visits the half-hole G and steps home through E♭. It gathers three different kinds of fingering into a melody you already know. Use the second note of each pair to think ahead to the next shape."
    practiceSteps:
      - "Jump from B♭ to F, leaving only the whisper key down."
      - "Play F, E♭, D, C, B♭ in pairs of notes."
      - "Play the whole song with a steady beat and no pause before G."
  - id: bassoon-drying-the-bassoon-and-its-reed
    instrument: bassoon
    title: "Drying the bassoon and its reed"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: bassoon/drying-the-bassoon-and-its-reed.mp4
    thumbPath: bassoon/drying-the-bassoon-and-its-reed.jpg
    description: "Water collects in the boot, the heavy joint at the bottom, and can damage pads and wood. Tip it out through the smaller of the two sockets, which is lined to resist moisture. A reed lasts longer when it is rinsed and left to dry in a case with air holes."
    practiceSteps:
      - "Put the reed away first, then remove the bocal and blow through it from the cork end."
      - "Empty the boot and pull the proper swabs through the boot and wing joints."
      - "Check the reed for chips or mould and replace it if you find any."
  - id: bassoon-slurs-with-f-sharp-in-g-major
    instrument: bassoon
    title: "Slurs with F♯ in G major"
    level: beginner
    category: technique
    order: 17
    videoPath: bassoon/slurs-with-f-sharp-in-g-major.mp4
    thumbPath: bassoon/slurs-with-f-sharp-in-g-major.jpg
    description: "To slur, tongue the first note and keep blowing while the fingers change. G major needs the F♯ just below upper G: use a wide half-hole, the whisper key, all your other main fingers and the right-thumb F♯ key. Both F♯ and G tend to be sharp, so keep your jaw low."
    practiceSteps:
      - "Slur from low G up to D and back."
      - "Slur E, F♯, G, making the half-hole a little smaller for G."
      - "Slur the whole scale up in one breath and down in another."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: bassoon-amazing-grace-in-a-tenor-voice
    instrument: bassoon
    title: "Amazing Grace in a tenor voice"
    level: beginner
    category: repertoire
    order: 18
    videoPath: bassoon/amazing-grace-in-a-tenor-voice.mp4
    thumbPath: bassoon/amazing-grace-in-a-tenor-voice.jpg
    description: "Start on D, rise to upper G, and this hymn shows how well the bassoon can sing. Its opening moves between half-hole G and the B above, so the whisper key comes off as the hole closes. Count three in a bar and learn just the first line, which settles back on the D where it began."
    practiceSteps:
      - "Practise G, B, A, G with thumb and index finger moving together."
      - "Play the opening, holding each long note for two full beats."
      - "Slur the pairs of eighth notes and keep the air moving through them."
  - id: bassoon-forte-and-piano-on-one-reed
    instrument: bassoon
    title: "Forte and piano on one reed"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: bassoon/forte-and-piano-on-one-reed.mp4
    thumbPath: bassoon/forte-and-piano-on-one-reed.jpg
    description: "For a big sound, open the embouchure and let more air through the reed. For a small one, hug the reed gently from all sides and keep supporting. Loud notes tend to drop in pitch and soft ones to rise, so listen as you change."
    practiceSteps:
      - "Play C as fully as you can without a rattle."
      - "Play it quietly, checking that you have not pinched it sharp."
      - "Grow from soft to loud over eight beats."
    exercise:
      kind: longTone
      note: "C3"
      durationSec: 8
      dynamic: f
  - id: bassoon-a-bouncing-staccato
    instrument: bassoon
    title: "A bouncing staccato"
    level: beginner
    category: technique
    order: 20
    videoPath: bassoon/a-bouncing-staccato.mp4
    thumbPath: bassoon/a-bouncing-staccato.jpg
    description: "Bassoon staccato should sound round, like a plucked double bass. Give each note a real core of air and return the tongue softly to the reed. Notes that are too short become clicks with no pitch."
    practiceSteps:
      - "Play four detached Ds and check that you can hum their pitch."
      - "Bounce down from open F to low F, two notes on each step."
      - "Play F major in staccato eighth notes without moving your jaw."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: eighth
  - id: bassoon-frere-jacques-mahlers-way
    instrument: bassoon
    title: "Frère Jacques, Mahler's way"
    level: beginner
    category: repertoire
    order: 21
    videoPath: bassoon/frere-jacques-mahlers-way.mp4
    thumbPath: bassoon/frere-jacques-mahlers-way.jpg
    description: "In his First Symphony, Mahler turns this round into a slow minor-key march, and the bassoon is the second to enter. Try the plain tune from C with E♭ in place of E: C, D, E♭, C. Its quick bar needs A♭, which is upper G with a smaller half-hole and the right little-finger A♭ key."
    practiceSteps:
      - "Play the first four bars quietly, like slow footsteps."
      - "Practise G, A♭, G, F, E♭, C until the half-hole is reliable."
      - "Finish with C, low G, C and play the whole round."
  - id: bassoon-the-left-thumbs-lowest-notes
    instrument: bassoon
    title: "The left thumb's lowest notes"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: bassoon/the-left-thumbs-lowest-notes.mp4
    thumbPath: bassoon/the-left-thumbs-lowest-notes.jpg
    description: "Low E adds the large round right-thumb key to low F. Below that, your left thumb leaves the whisper key and works the keys for D, C, B and B♭ in turn. These notes tend to be sharp, so drop the jaw and play nearer the tip of the reed."
    practiceSteps:
      - "Find the four left-thumb keys with a chart, rolling between them silently."
      - "Slur from low F down through E, D and C to B♭."
      - 'Hold low C with an "aw" shape, bringing it down to pitch.'
    exercise:
      kind: longTone
      note: "C2"
      durationSec: 10
      dynamic: mf
  - id: bassoon-flicking-a-b-flat-b-and-c
    instrument: bassoon
    title: "Flicking A, B♭, B and C"
    level: intermediate
    category: technique
    order: 2
    videoPath: bassoon/flicking-a-b-flat-b-and-c.mp4
    thumbPath: bassoon/flicking-a-b-flat-b-and-c.jpg
    description: "The notes at the top of the staff often start with a growl. Flicking cures it: your left thumb briefly opens a speaker key just as the note begins. Use the high A key for A, and the high C key for B♭, B and C."
    practiceSteps:
      - "Move your thumb silently from the whisper key to each flick key."
      - "Slur low A to upper A, leaving the whisper key early and flicking on the change."
      - "Repeat on B♭, B and C, then flick them tongued in a scale."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: bassoon-in-the-hall-of-the-mountain-king
    instrument: bassoon
    title: "In the Hall of the Mountain King"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: bassoon/in-the-hall-of-the-mountain-king.mp4
    thumbPath: bassoon/in-the-hall-of-the-mountain-king.jpg
    description: "Grieg passes this creeping B minor theme between plucked low strings and bassoons. Played from the B in the staff it needs C♯, which is C plus the left-thumb C♯ key, with the whisper key still held. Keep the notes short and quiet, and resist speeding up before the music does."
    practiceSteps:
      - "Practise B, C♯, D with a small movement of the thumb."
      - "Play the first four bars slowly, placing the accents with your air."
      - "Repeat at three tempos, keeping each one strict."
  - id: bassoon-taming-sharp-f-sharp-and-g
    instrument: bassoon
    title: "Taming sharp F♯ and G"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: bassoon/taming-sharp-f-sharp-and-g.mp4
    thumbPath: bassoon/taming-sharp-f-sharp-and-g.jpg
    description: "The half-hole notes F♯ and G sit high on most bassoons, while the E just below often sags. A scale across them needs opposite corrections in quick succession. Support the E, then open the mouth and throat as you move up."
    practiceSteps:
      - "Measure your natural pitch on E, F♯ and G."
      - "Hold G with and without the left little-finger resonance key and compare."
      - "Slur the three notes until each arrives in tune without sliding."
    exercise:
      kind: longTone
      note: "G3"
      durationSec: 10
      dynamic: mf
  - id: bassoon-climbing-from-d-to-f-above-the-staff
    instrument: bassoon
    title: "Climbing from D to F above the staff"
    level: intermediate
    category: technique
    order: 5
    videoPath: bassoon/climbing-from-d-to-f-above-the-staff.mp4
    thumbPath: bassoon/climbing-from-d-to-f-above-the-staff.jpg
    description: "The D above middle C is simply two left-hand fingers with no whisper key. E♭, E and F bring in the right hand and no longer copy the lower octave, so learn them from a chart as shapes. They tend to be flat unless the air is fast and the tongue a little higher."
    practiceSteps:
      - 'Slur from middle C to D with an "ee" shape in your mouth.'
      - "Add E♭, E and F one at a time, alternating each with its neighbour."
      - "Play F major over two octaves, flicking on the way."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: quarter
  - id: bassoon-the-londonderry-air
    instrument: bassoon
    title: "The Londonderry Air"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: bassoon/the-londonderry-air.mp4
    thumbPath: bassoon/the-londonderry-air.jpg
    description: "Starting on the B in the staff puts this Irish melody in C major, with its climax on the E above middle C. The phrases rise again and again through the half-hole and flicked notes. Save your fullest air for that one highest note."
    practiceSteps:
      - "Slur E, G, A, G, E with a clean half-hole and flick."
      - "Practise the climb to the top E alone, keeping it up to pitch."
      - "Play the tune, making each phrase a little warmer until the climax."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 10
      dynamic: mf
  - id: bassoon-reading-tenor-clef
    instrument: bassoon
    title: "Reading tenor clef"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: bassoon/reading-tenor-clef.mp4
    thumbPath: bassoon/reading-tenor-clef.jpg
    description: "Tenor clef saves ledger lines by putting middle C on the fourth line up. The lines read D, F, A, C, E from the bottom. Learn a few landmarks by their feel under the fingers, and read the other notes as steps from them."
    practiceSteps:
      - "Find open F, flicked A and middle C on the second, third and fourth lines."
      - "Copy a tune you know from bass clef into tenor clef."
      - "Play eight unfamiliar bars slowly without writing in note names."
  - id: bassoon-three-sizes-of-half-hole
    instrument: bassoon
    title: "Three sizes of half-hole"
    level: intermediate
    category: technique
    order: 8
    videoPath: bassoon/three-sizes-of-half-hole.mp4
    thumbPath: bassoon/three-sizes-of-half-hole.jpg
    description: "Upper F♯ wants the index hole mostly open, G about half, and A♭ only a sliver. Too little opening gives a growl from the octave below, and too much gives a squeak. The whisper key stays down for all three."
    practiceSteps:
      - "Find the cleanest opening for each note by starting it five times."
      - "Slur F♯, G, A♭ and back, pivoting the finger gradually."
      - "Play A♭ major, checking the half-hole at the top each time."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: bassoon-bizets-les-dragons-dalcala
    instrument: bassoon
    title: "Bizet's Les dragons d'Alcala"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: bassoon/bizets-les-dragons-dalcala.mp4
    thumbPath: bassoon/bizets-les-dragons-dalcala.jpg
    description: "Bassoons carry this jaunty march before the second act of Carmen. It needs the neatness of soldiers in step, with clear staccato and quick notes that stay in their place. Many of its notes lie where a missed flick or half-hole is easy to hear."
    practiceSteps:
      - "Speak the rhythm against a steady two-beat pulse."
      - "Mark every flick and half-hole in the first phrase."
      - "Play it slowly and smoothly, then add the spring."
  - id: bassoon-checking-a-reeds-tip-and-wires
    instrument: bassoon
    title: "Checking a reed's tip and wires"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: bassoon/checking-a-reeds-tip-and-wires.mp4
    thumbPath: bassoon/checking-a-reeds-tip-and-wires.jpg
    description: "Seen end on, a healthy tip is an even, narrow oval whose blades mirror each other. A very open tip is loud and tiring, while a closed one sounds small and sharp. The first wire changes that opening, but use pliers or a reed knife only with a teacher or experienced adult."
    practiceSteps:
      - "Soak two reeds and compare their tips."
      - "Play a loud E in the staff on each, as it will sag on a reed that is too soft."
      - "Note what you find and check that neither reed has a loose wire."
    exercise:
      kind: longTone
      note: "E3"
      durationSec: 10
      dynamic: f
  - id: bassoon-two-thumbs-in-the-chromatic-scale
    instrument: bassoon
    title: "Two thumbs in the chromatic scale"
    level: intermediate
    category: technique
    order: 11
    videoPath: bassoon/two-thumbs-in-the-chromatic-scale.mp4
    thumbPath: bassoon/two-thumbs-in-the-chromatic-scale.jpg
    description: "In a chromatic scale both thumbs are constantly on the move. The right one serves F♯ and B♭, while the left travels between whisper, C♯ and flick keys. Each should set off early and stay close to the keywork."
    practiceSteps:
      - "Finger one octave from low F silently, watching only your right thumb."
      - "Loop middle C, C♯ and D, checking the upper C♯ on a chart."
      - "Play two octaves slowly enough to flick every note that needs it."
    exercise:
      kind: scale
      key: "F"
      mode: chromatic
      octaves: 2
      tempo: 60
      noteValue: eighth
  - id: bassoon-bachs-g-major-cello-minuets
    instrument: bassoon
    title: "Bach's G major cello minuets"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: bassoon/bachs-g-major-cello-minuets.mp4
    thumbPath: bassoon/bachs-g-major-cello-minuets.jpg
    description: "The two minuets of the G major cello suite fit the bassoon's range well. The first opens with a wide broken chord, which needs a quick change of mouth shape from low to high. Where a cellist plays a chord, choose its top note or touch the bass lightly first."
    practiceSteps:
      - "Slur low G, D and upper B, flicking the B."
      - "Play the first eight bars with weight on the low notes."
      - "Add breaths at the cadences and play the section with its repeat."
  - id: bassoon-starting-low-notes-quietly
    instrument: bassoon
    title: "Starting low notes quietly"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: bassoon/starting-low-notes-quietly.mp4
    thumbPath: bassoon/starting-low-notes-quietly.jpg
    description: "Low notes on the bassoon like to be loud, and pinching them only makes them late and sharp. Have the fingers down and the air ready before the tongue releases. Soft lips near the tip will muffle the reed while leaving it open."
    practiceSteps:
      - "Start low F at a comfortable level, then softer on each of five tries."
      - "Count a silent bar and make the note speak exactly on beat one."
      - "Work down to low D in the same way."
    exercise:
      kind: longTone
      note: "F2"
      durationSec: 10
      dynamic: p
  - id: bassoon-thumb-and-little-finger-f-sharp
    instrument: bassoon
    title: "Thumb and little-finger F♯"
    level: intermediate
    category: technique
    order: 14
    videoPath: bassoon/thumb-and-little-finger-f-sharp.mp4
    thumbPath: bassoon/thumb-and-little-finger-f-sharp.jpg
    description: "The bassoon offers F♯ and A♭ keys for both the right thumb and the right little finger. Use the little-finger F♯ next to B♭, so that the thumb does not have to jump. The two F♯s may differ in pitch, so get to know both."
    practiceSteps:
      - "Compare thumb and little-finger F♯ in each octave, then find both A♭ keys."
      - "Slur F♯ to A♯ using the little-finger F♯."
      - "Play the F♯ major arpeggio slowly with no sliding thumb."
  - id: bassoon-playing-a-handel-bass-line
    instrument: bassoon
    title: "Playing a Handel bass line"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: bassoon/playing-a-handel-bass-line.mp4
    thumbPath: bassoon/playing-a-handel-bass-line.jpg
    description: "In a Baroque sonata the bassoon can play the bass line with the keyboard. You set the pulse and show the harmony, so the notes should not all weigh the same. Join steps more closely, separate leaps and lead firmly into cadences."
    practiceSteps:
      - "Choose a Handel sonata movement and circle the cadences in its bass."
      - "Play eight bars with strong and light beats clearly different."
      - "Play along with the melody, breathing where it breathes."
  - id: bassoon-a-slow-wave-of-vibrato
    instrument: bassoon
    title: "A slow wave of vibrato"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: bassoon/a-slow-wave-of-vibrato.mp4
    thumbPath: bassoon/a-slow-wave-of-vibrato.jpg
    description: "Bassoon vibrato is usually taught as pulses of air from the abdomen, which grow smaller as they quicken. It should move around a well-supported pitch. The singing notes near middle C are the easiest place to hear it."
    practiceSteps:
      - "Hold middle C plain for eight seconds."
      - "Add one broad push of air each second, then two, then three."
      - "Smooth the pushes into a wave, with no chewing from the jaw."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 12
      dynamic: mf
  - id: bassoon-downward-slurs-that-land
    instrument: bassoon
    title: "Downward slurs that land"
    level: intermediate
    category: technique
    order: 17
    videoPath: bassoon/downward-slurs-that-land.mp4
    thumbPath: bassoon/downward-slurs-that-land.jpg
    description: 'On a wide falling slur, the bassoon often stays up in the higher octave. Get the whisper key closed on time and drop to an "aw" shape as the fingers move. For the most stubborn slurs, players brush the reed so lightly that nobody hears the tongue.'
    practiceSteps:
      - "Slur upper A to low A with your thumb already over the whisper key."
      - "Try falling octaves on G and F, closing any half-hole fully."
      - "Slur middle C to low F, with and without a hidden tongue."
  - id: bassoon-the-sorcerers-apprentice
    instrument: bassoon
    title: "The Sorcerer's Apprentice"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: bassoon/the-sorcerers-apprentice.mp4
    thumbPath: bassoon/the-sorcerers-apprentice.jpg
    description: "Dukas gives the enchanted broom to three bassoons, marching in F minor. The theme is in a quick three-eight, with rests that matter as much as the notes. Feel one beat to a bar and keep the staccato dry without losing its pitch."
    practiceSteps:
      - "Count the theme aloud, including every rest."
      - "Play it slowly, checking the half-holes on G and A♭."
      - "Increase the speed while keeping the limp of the rhythm exact."
  - id: bassoon-choosing-a-bocal-and-finding-pitch
    instrument: bassoon
    title: "Choosing a bocal and finding pitch"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: bassoon/choosing-a-bocal-and-finding-pitch.mp4
    thumbPath: bassoon/choosing-a-bocal-and-finding-pitch.jpg
    description: "Bocals are numbered by length, and a higher number plays flatter. They set your general pitch, since pulling the bocal far out stops the whisper pad from covering its hole. Before changing one, make sure that a tight jaw is not the real reason you are sharp."
    practiceSteps:
      - "Warm up and measure C, open F and upper A with relaxed lips."
      - "Repeat on a second reed to see whether the pattern stays."
      - "If you have another bocal, swap it in by the cork end and compare."
    exercise:
      kind: longTone
      note: "A3"
      durationSec: 12
      dynamic: mf
  - id: bassoon-high-f-sharp-g-a-flat-and-a
    instrument: bassoon
    title: "High F♯, G, A♭ and A"
    level: intermediate
    category: technique
    order: 20
    videoPath: bassoon/high-f-sharp-g-a-flat-and-a.mp4
    thumbPath: bassoon/high-f-sharp-g-a-flat-and-a.jpg
    description: "These notes use cross-fingerings, and high G brings back the half-hole and whisper key. High A needs your left thumb to press two keys together. Take a little more reed into your mouth and use fast air, checking each fingering on a chart."
    practiceSteps:
      - "Alternate high F and G, then add F♯ between them."
      - "Add A♭ and A, placing your thumb silently before you blow."
      - "Play G major over two octaves, then try A major when it feels secure."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 2
      tempo: 60
      noteValue: quarter
  - id: bassoon-donizettis-una-furtiva-lagrima
    instrument: bassoon
    title: "Donizetti's Una furtiva lagrima"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: bassoon/donizettis-una-furtiva-lagrima.mp4
    thumbPath: bassoon/donizettis-una-furtiva-lagrima.jpg
    description: "The bassoon introduces this aria from L'elisir d'amore over a harp, in B♭ minor. It begins on the F above middle C, where the tone is plaintive and the pitch needs support. Phrase it as the tenor will, with vibrato on the long notes."
    practiceSteps:
      - "Start high F softly until it speaks in tune every time."
      - "Slur down the B♭ minor scale from that F, matching the tone of each note."
      - "Play the opening phrase with a gentle two-beat sway."
    exercise:
      kind: longTone
      note: "F4"
      durationSec: 10
      dynamic: p
  - id: bassoon-evening-out-the-registers
    instrument: bassoon
    title: "Evening out the registers"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: bassoon/evening-out-the-registers.mp4
    thumbPath: bassoon/evening-out-the-registers.jpg
    description: "Each bassoon note has its own colour, from buzzy open F to the more covered notes above the staff. An even line comes from adjusting the vowel and air for each, with resonance keys where they help. A microphone across the room reveals differences that you miss from behind the reed."
    practiceSteps:
      - "Record a slow three-note slur across each register change."
      - "Pick the dullest note and the brightest, and match each to its neighbour."
      - "Play two slow octaves, aiming for one voice throughout."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 2
      tempo: 56
      noteValue: quarter
  - id: bassoon-flicking-and-venting-at-speed
    instrument: bassoon
    title: "Flicking and venting at speed"
    level: advanced
    category: technique
    order: 2
    videoPath: bassoon/flicking-and-venting-at-speed.mp4
    thumbPath: bassoon/flicking-and-venting-at-speed.jpg
    description: "In fast tongued music there may be no time for a separate flick on each note. Venting means holding the speaker key open for the note's whole length. It guarantees a clean start but can shift the pitch, so learn where each method serves you."
    practiceSteps:
      - "Compare upper A, B♭ and C flicked and vented against a tuner."
      - "Tongue rapid repeated As with the key held open."
      - "Play a fast scale, planning where the thumb leaves and rejoins the whisper key."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 2
      tempo: 108
      noteValue: eighth
  - id: bassoon-mozarts-bassoon-concerto-k-191
    instrument: bassoon
    title: "Mozart's Bassoon Concerto, K. 191"
    level: advanced
    category: repertoire
    order: 3
    videoPath: bassoon/mozarts-bassoon-concerto-k-191.mp4
    thumbPath: bassoon/mozarts-bassoon-concerto-k-191.jpg
    description: "Mozart wrote this B♭ major concerto at eighteen, and it remains a standard audition piece. The first movement delights in leaps between bass and tenor. Treat them as two characters in conversation, and keep the trills and runs in strict time."
    practiceSteps:
      - "Play the opening with clean flicks and a precise dotted rhythm."
      - "Practise the low and high notes of a leaping passage as separate lines."
      - "Join them, then record the first solo section with a metronome."
  - id: bassoon-pianissimo-at-the-bottom
    instrument: bassoon
    title: "Pianissimo at the bottom"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: bassoon/pianissimo-at-the-bottom.mp4
    thumbPath: bassoon/pianissimo-at-the-bottom.jpg
    description: "Very soft low playing calls for a light, responsive reed and a bassoon with no leaks. Damp the blades with as much soft lip as possible while the jaw stays down. A whisper lock, if you have one, keeps the bocal vent closed while your thumb is elsewhere."
    practiceSteps:
      - "Fade low E as far as it will go without rising in pitch."
      - "Begin again at that level with the lightest tongue."
      - "Try the same note on each reed and mark the one that does it best."
    exercise:
      kind: longTone
      note: "E2"
      durationSec: 14
      dynamic: pp
  - id: bassoon-up-to-high-b-flat-c-and-d
    instrument: bassoon
    title: "Up to high B♭, C and D"
    level: advanced
    category: technique
    order: 5
    videoPath: bassoon/up-to-high-b-flat-c-and-d.mp4
    thumbPath: bassoon/up-to-high-b-flat-c-and-d.jpg
    description: "The highest notes combine left-thumb speaker keys with very fast, narrow air. Move your lips close to the first wire and firm them, without biting through. A slightly stronger reed helps, and high D is much easier on a bassoon with a high D key."
    practiceSteps:
      - "Slur from high A to B♭ and B using fingerings from a chart."
      - "Add C, then C♯ and D, resting after every few attempts."
      - "Start high C from silence and hold it with a steady pitch."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 6
      dynamic: mf
  - id: bassoon-opening-tchaikovskys-pathetique
    instrument: bassoon
    title: "Opening Tchaikovsky's Pathétique"
    level: advanced
    category: repertoire
    order: 6
    videoPath: bassoon/opening-tchaikovskys-pathetique.mp4
    thumbPath: bassoon/opening-tchaikovskys-pathetique.jpg
    description: "The Sixth Symphony begins with a bassoon solo rising from low E over divided double basses. It is very slow and very soft, with swells that must not push the pitch about. Plan your breaths so that each sighing figure ends as carefully as it starts."
    practiceSteps:
      - "Count yourself in and place the first E five times."
      - "Play E, F♯, G, F♯ with the swell, watching for sharpness."
      - "Play the whole solo while subdividing the slow beat."
    exercise:
      kind: longTone
      note: "E2"
      durationSec: 12
      dynamic: pp
  - id: bassoon-tuning-from-the-bass-of-the-chord
    instrument: bassoon
    title: "Tuning from the bass of the chord"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: bassoon/tuning-from-the-bass-of-the-chord.mp4
    thumbPath: bassoon/tuning-from-the-bass-of-the-chord.jpg
    description: "When you have the root, everyone above tunes to you, so hold it still. When you have a major third, play it about 14 cents low to make the chord ring. Knowing which note of the harmony you hold matters more than watching a needle."
    practiceSteps:
      - "Hold the B♭ on the second line with no vibrato and no drift."
      - "Against a sustained B♭, tune F and then D until each stops beating."
      - "Label your notes as root, third or fifth in four bars of a chorale."
    exercise:
      kind: longTone
      note: "Bb2"
      durationSec: 18
      dynamic: mp
  - id: bassoon-double-tonguing-with-dah-gah
    instrument: bassoon
    title: "Double tonguing with dah-gah"
    level: advanced
    category: technique
    order: 8
    videoPath: bassoon/double-tonguing-with-dah-gah.mp4
    thumbPath: bassoon/double-tonguing-with-dah-gah.jpg
    description: 'A soft "dah-gah" lets the bassoon keep up with strings in very fast passages. The "gah" never touches the reed, so it tends to sound flatter and less clear. Strong air and a still jaw bring the two strokes together.'
    practiceSteps:
      - 'Play a slow scale using "gah" alone.'
      - "Alternate the strokes on open F in bursts of five and nine."
      - "Move to scales, overlapping with the speeds your single tongue can manage."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 144
      noteValue: eighth
  - id: bassoon-the-marriage-of-figaro-overture
    instrument: bassoon
    title: "The Marriage of Figaro overture"
    level: advanced
    category: repertoire
    order: 9
    videoPath: bassoon/the-marriage-of-figaro-overture.mp4
    thumbPath: bassoon/the-marriage-of-figaro-overture.jpg
    description: "Mozart opens with bassoons and strings scurrying in D major, very quietly. The slurred eighth notes twist around C♯ and the half-hole, where heavy fingers make bumps. Aim for evenness first, since the passage only sounds fast when it is regular."
    practiceSteps:
      - "Loop the first five notes with the smallest thumb movement."
      - "Practise the first seven bars in long-short and short-long pairs."
      - "Play them pianissimo, raising the tempo only after three even runs."
  - id: bassoon-tapering-with-lip-and-air
    instrument: bassoon
    title: "Tapering with lip and air"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: bassoon/tapering-with-lip-and-air.mp4
    thumbPath: bassoon/tapering-with-lip-and-air.jpg
    description: "A bassoon note tends to stop abruptly when the air falls below what the reed needs. To fade it right out, slowly close the reed with the lips while keeping the inside of the mouth large. The first action raises the pitch and the second lowers it, so they can cancel out."
    practiceSteps:
      - "Fade upper A to nothing over eight seconds in tune."
      - "Compress the same ending into a single beat."
      - "Play detached quarter notes, each with its own tiny taper."
    exercise:
      kind: longTone
      note: "A3"
      durationSec: 14
      dynamic: p
  - id: bassoon-trill-fingerings-worth-knowing
    instrument: bassoon
    title: "Trill fingerings worth knowing"
    level: advanced
    category: technique
    order: 11
    videoPath: bassoon/trill-fingerings-worth-knowing.mp4
    thumbPath: bassoon/trill-fingerings-worth-knowing.jpg
    description: "Many bassoon trills are impossible with full fingerings, so players hold one note and move only a finger or two. The upper note may be imperfect alone and still convince at speed. Start with the true fingering, then change to the short one."
    practiceSteps:
      - "List the trills in your current piece and look each up in a trill chart."
      - "Play each slowly, choosing the option that is best in tune."
      - "Practise the exit from the trill into its closing notes with full fingerings."
  - id: bassoon-the-finale-of-beethovens-fourth
    instrument: bassoon
    title: "The finale of Beethoven's Fourth"
    level: advanced
    category: repertoire
    order: 12
    videoPath: bassoon/the-finale-of-beethovens-fourth.mp4
    thumbPath: bassoon/the-finale-of-beethovens-fourth.jpg
    description: "In the last movement the bassoon suddenly has the violins' running theme as a solo, marked dolce. It lasts only a few seconds, so readiness is everything. Decide on single or double tonguing in advance, and keep the grace note from upsetting the beat."
    practiceSteps:
      - "Slur the solo until the fingers are even at full speed."
      - "Tongue one beat at a time, always landing on the next beat's first note."
      - "Count the preceding bars and play it once only, as in a concert."
  - id: bassoon-balancing-a-reeds-two-blades
    instrument: bassoon
    title: "Balancing a reed's two blades"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: bassoon/balancing-a-reeds-two-blades.mp4
    thumbPath: bassoon/balancing-a-reeds-two-blades.jpg
    description: "When a tip is pressed gently shut, it should close evenly from the corners to the middle. A side that stays open longer is stronger and may need a few strokes of fine abrasive paper. Cane cannot be put back, so practise on old reeds, and use knives only with a teacher or experienced adult."
    practiceSteps:
      - "Soak an old reed and watch how its tip closes between finger and thumb."
      - "Mark the stronger area in pencil and show it to your teacher."
      - "After each small adjustment, test the crow, a loud E and a soft high F."
  - id: bassoon-fluent-fingers-in-the-tenor-register
    instrument: bassoon
    title: "Fluent fingers in the tenor register"
    level: advanced
    category: technique
    order: 14
    videoPath: bassoon/fluent-fingers-in-the-tenor-register.mp4
    thumbPath: bassoon/fluent-fingers-in-the-tenor-register.jpg
    description: "Above middle C, neighbouring notes often need fingers moving in opposite directions in both hands. Stray notes appear when one group leads. Find the fingers that two notes share, leave those down, and move the rest as one."
    practiceSteps:
      - "Alternate each pair from high E to A, naming the fingers that change."
      - "Slur broken thirds from middle C up to high A."
      - "Play A♭ major over two octaves, slowing only the top five notes at first."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 2
      tempo: 84
      noteValue: eighth
  - id: bassoon-the-kalendar-prince-in-scheherazade
    instrument: bassoon
    title: "The Kalendar Prince in Scheherazade"
    level: advanced
    category: repertoire
    order: 15
    videoPath: bassoon/the-kalendar-prince-in-scheherazade.mp4
    thumbPath: bassoon/the-kalendar-prince-in-scheherazade.jpg
    description: "Rimsky-Korsakov begins this tale with a B minor bassoon solo over a drone. It should sound like a storyteller, free in manner yet clear in its three-eight metre. The grace notes are quick inflections and the accents come from the breath."
    practiceSteps:
      - "Learn the melody in strict time without grace notes."
      - "Add them lightly, keeping every main note where it was."
      - "Choose two places to linger, and record the solo to check that it still flows."
  - id: bassoon-projecting-over-an-ensemble
    instrument: bassoon
    title: "Projecting over an ensemble"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: bassoon/projecting-over-an-ensemble.mp4
    thumbPath: bassoon/projecting-over-an-ensemble.jpg
    description: "The bassoon is easily covered, and a tone that seems dark close up can vanish in a hall. Projection comes from a freely vibrating reed with some brightness in it. A solo marked piano usually needs a full sound with a gentle character."
    practiceSteps:
      - "Record the D above middle C from the far side of a large room."
      - "Repeat with less lip on the reed, then with a quicker vibrato."
      - "Play a solo phrase with whichever sound carried best."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 14
      dynamic: f
  - id: bassoon-leaping-across-three-octaves
    instrument: bassoon
    title: "Leaping across three octaves"
    level: advanced
    category: technique
    order: 17
    videoPath: bassoon/leaping-across-three-octaves.mp4
    thumbPath: bassoon/leaping-across-three-octaves.jpg
    description: 'Wide leaps ask the jaw, tongue and left thumb to reset in an instant. Give each register a vowel, such as "aw" for the bass, "oh" for the middle and "ee" for the top. Make the change at the end of the note you are leaving.'
    practiceSteps:
      - "Play all four B♭s from lowest to highest, with a rest between them."
      - "Remove the rests, checking the thumb's route each time."
      - "Tongue the B♭ major arpeggio over three octaves, then in pairs an octave apart."
  - id: bassoon-webers-andante-e-rondo-ungarese
    instrument: bassoon
    title: "Weber's Andante e Rondo ungarese"
    level: advanced
    category: repertoire
    order: 18
    videoPath: bassoon/webers-andante-e-rondo-ungarese.mp4
    thumbPath: bassoon/webers-andante-e-rondo-ungarese.jpg
    description: "Weber first wrote this showpiece for viola and later reworked it for bassoon. The C minor Andante needs an operatic line, and the rondo needs snap and humour. Its closing triplets reward a tempo chosen with the last page in mind."
    practiceSteps:
      - "Play the Andante theme, tapering each phrase ending."
      - "Practise the rondo's leaps slowly with their accents in place."
      - "Find your clean tempo for the final triplets and relate the rondo's opening to it."
  - id: bassoon-pacing-air-in-long-phrases
    instrument: bassoon
    title: "Pacing air in long phrases"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: bassoon/pacing-air-in-long-phrases.mp4
    thumbPath: bassoon/pacing-air-in-long-phrases.jpg
    description: "Low, loud notes spend air quickly, while the tenor register can leave you with too much. Budget each phrase by its register as well as its length. Take a full breath before a bass line, and plan a place to exhale in a long high solo."
    practiceSteps:
      - "Time a comfortable low D and a comfortable D above middle C, stopping before any strain."
      - "Mark large and small breaths in a slow movement to match."
      - "Play it through and move any breath that leaves you tense."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 20
      dynamic: mp
  - id: bassoon-repeated-notes-on-one-high-pitch
    instrument: bassoon
    title: "Repeated notes on one high pitch"
    level: advanced
    category: technique
    order: 20
    videoPath: bassoon/repeated-notes-on-one-high-pitch.mp4
    thumbPath: bassoon/repeated-notes-on-one-high-pitch.jpg
    description: "Tonguing a high note again and again can knock it down or make it crack. Keep the embouchure fixed and the air fast, and let the tongue barely touch the reed. Accents should come from the air, with the same light stroke beneath them."
    practiceSteps:
      - "Hold high G, then divide it into slow quarter notes without a change of pitch."
      - "Add eighth notes and triplets, accenting a different note each time."
      - "Repeat on high B♭, resting between attempts."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 10
      dynamic: mf
  - id: bassoon-the-saint-saens-bassoon-sonata
    instrument: bassoon
    title: "The Saint-Saëns Bassoon Sonata"
    level: advanced
    category: repertoire
    order: 21
    videoPath: bassoon/the-saint-saens-bassoon-sonata.mp4
    thumbPath: bassoon/the-saint-saens-bassoon-sonata.jpg
    description: "This G major sonata of 1921 opens with the bassoon singing high above a rippling piano. The line should sound effortless, which takes secure tenor fingerings and unbroken air. The scherzo that follows is its opposite, quick and dry, and climbs to a top E."
    practiceSteps:
      - "Tune the first phrase note by note against a held G."
      - "Play it with vibrato that continues through each slur."
      - "Learn the scherzo slowly, leaving its highest notes until your top D is secure."
