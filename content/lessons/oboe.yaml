# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: oboe-soaking-and-sounding-the-reed
    instrument: oboe
    title: "Soaking and sounding the reed"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: oboe/soaking-and-sounding-the-reed.mp4
    thumbPath: oboe/soaking-and-sounding-the-reed.jpg
    description: "An oboe reed is two thin blades of cane that vibrate against each other, and they only work when damp. Stand the cane in a little clean water for two or three minutes, keeping the cork dry. The tip chips at a touch, so hold the reed by the cork and keep it away from teeth and clothes."
    practiceSteps:
      - "Soak your reed and shake off the drops."
      - "Rest its tip on your lower lip, roll both lips gently over your teeth and blow five steady peeps."
      - "Put it back in a case that lets it dry."
  - id: oboe-left-hand-down-for-b-a-and-g
    instrument: oboe
    title: "Left hand down for B, A and G"
    level: beginner
    category: technique
    order: 2
    videoPath: oboe/left-hand-down-for-b-a-and-g.mp4
    thumbPath: oboe/left-hand-down-for-b-a-and-g.jpg
    description: "Twist the joints together without squeezing the keys, line up the linking levers and put the reed in last. Your left index finger plays B, adding the middle finger gives A, and the ring finger makes G. If your oboe has a thumb plate at the back, keep your left thumb on it for these notes."
    practiceSteps:
      - "Set your right thumb under its rest and hold the oboe out at about 40 degrees."
      - "With your head level, play B, A and G for four beats each."
      - "Check that your finger pads cover the holes in the keys."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 4
      dynamic: mf
  - id: oboe-merrily-we-roll-along
    instrument: oboe
    title: "Merrily We Roll Along"
    level: beginner
    category: repertoire
    order: 3
    videoPath: oboe/merrily-we-roll-along.mp4
    thumbPath: oboe/merrily-we-roll-along.jpg
    description: "This tune begins B, A, G, A, B, B, B, and its simplest version needs only those three notes. The reed needs quick, firm air even for an easy song. Blow through each line as if it were one long note, with the fingers drawing the tune on top."
    practiceSteps:
      - "Finger the tune while you say the note names."
      - "Play the first line with curved fingers that stay near the keys."
      - "Play it all, resting your lips between lines."
  - id: oboe-a-round-cushion-for-the-reed
    instrument: oboe
    title: "A round cushion for the reed"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: oboe/a-round-cushion-for-the-reed.mp4
    thumbPath: oboe/a-round-cushion-for-the-reed.jpg
    description: "Your lips should close around the reed from all sides, like a drawstring bag. Keep the teeth apart, the corners in and the chin flat. Too much reed in the mouth sounds loud and wild, while biting makes the note thin or stops it."
    practiceSteps:
      - "Shape a whistle, then roll your lips in slightly around the tip of the reed."
      - "Play A in front of a mirror, with cane still showing outside your lips."
      - "Hold it three times, resting for as long as you play."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 6
      dynamic: mf
  - id: oboe-tip-of-the-tongue-tip-of-the-reed
    instrument: oboe
    title: "Tip of the tongue, tip of the reed"
    level: beginner
    category: technique
    order: 5
    videoPath: oboe/tip-of-the-tongue-tip-of-the-reed.mp4
    thumbPath: oboe/tip-of-the-tongue-tip-of-the-reed.jpg
    description: 'An oboe note begins when the tongue leaves the reed. Put the tongue lightly on the tip, start the air behind it, and let go with a "dah". Striking the reed adds a thud and makes the start less reliable.'
    practiceSteps:
      - "On the reed alone, practise tongue on, air on, release."
      - "Start G on the oboe five times in that order."
      - "Play four Gs on one breath, touching the reed briefly between them."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 4
      dynamic: mf
  - id: oboe-suo-gan-a-welsh-lullaby
    instrument: oboe
    title: "Suo Gân, a Welsh lullaby"
    level: beginner
    category: repertoire
    order: 6
    videoPath: oboe/suo-gan-a-welsh-lullaby.mp4
    thumbPath: oboe/suo-gan-a-welsh-lullaby.jpg
    description: "A simple version of this lullaby's opening rocks between G, A and B. It suits the oboe's singing voice as long as the tongue only brushes the reed. Make each note reach all the way to the next."
    practiceSteps:
      - "Hum the opening and find it on the oboe, starting on G."
      - 'Play it with the softest "dah" that still speaks.'
      - "Repeat it, keeping the last note steady right to its end."
  - id: oboe-breathe-out-before-you-breathe-in
    instrument: oboe
    title: "Breathe out before you breathe in"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: oboe/breathe-out-before-you-breathe-in.mp4
    thumbPath: oboe/breathe-out-before-you-breathe-in.jpg
    description: "So little air fits through the reed that you often finish a phrase with plenty left. Piling new air on top of it makes you feel tight and breathless. Oboists let the stale air out first, and stop for a rest if they feel dizzy."
    practiceSteps:
      - "Play B for six beats, then breathe out and notice how much was left."
      - "Take a modest breath in and play it again."
      - "Repeat three times with two beats for out and two for in."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 6
      dynamic: mf
  - id: oboe-right-hand-down-to-f-sharp-e-and-d
    instrument: oboe
    title: "Right hand down to F♯, E and D"
    level: beginner
    category: technique
    order: 8
    videoPath: oboe/right-hand-down-to-f-sharp-e-and-d.mp4
    thumbPath: oboe/right-hand-down-to-f-sharp-e-and-d.jpg
    description: "From G, add your right index finger for F♯, the middle finger for E and the ring finger for D. Low notes fail at the smallest leak, and the ring fingers are the usual cause. Keep the jaw relaxed as you descend."
    practiceSteps:
      - "Step slowly from G down to D, listening to each note before adding a finger."
      - "If D squeaks, check both ring fingers in a mirror."
      - 'Start D on its own with an "oh" shape in your mouth.'
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 6
      dynamic: mf
  - id: oboe-the-new-world-largo
    instrument: oboe
    title: "The New World Largo"
    level: beginner
    category: repertoire
    order: 9
    videoPath: oboe/the-new-world-largo.mp4
    thumbPath: oboe/the-new-world-largo.jpg
    description: "Dvořák gave this melody to the cor anglais, the oboe's larger relative. Starting on F♯, its opening fits the notes you know: F♯, A, A, F♯, E, D. Let the long notes stay full so the short ones can be gentle."
    practiceSteps:
      - "Practise F♯ to A, lifting two fingers exactly together."
      - "Count the long-short rhythm aloud in a slow four."
      - "Play the first four bars, breathing out and in at the end."
    exercise:
      kind: longTone
      note: "F#4"
      durationSec: 8
      dynamic: mp
  - id: oboe-steady-support-for-c-and-b-flat
    instrument: oboe
    title: "Steady support for C and B♭"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: oboe/steady-support-for-c-and-b-flat.mp4
    thumbPath: oboe/steady-support-for-c-and-b-flat.jpg
    description: "On a conservatoire oboe, adding your right index finger turns B into C and A into B♭. On a thumb-plate oboe, you lift the left thumb instead. C uses a short length of tube and wavers easily, so it needs firm air from around your waist."
    practiceSteps:
      - "Find which system your oboe has and alternate B with C, then A with B♭."
      - "Hiss strongly and feel the muscles at your waist working."
      - "Hold C with that same support and a round mouth."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 8
      dynamic: mf
  - id: oboe-rolling-to-the-half-hole
    instrument: oboe
    title: "Rolling to the half-hole"
    level: beginner
    category: technique
    order: 11
    videoPath: oboe/rolling-to-the-half-hole.mp4
    thumbPath: oboe/rolling-to-the-half-hole.jpg
    description: "Middle D is low D with the little hole under your left index finger uncovered. Roll or slide the finger towards its neighbour while it still holds the key down. The C♯ and E♭ on either side of it use the half-hole too, each with a right little-finger key added."
    practiceSteps:
      - "Rock your index finger open and shut without lifting it."
      - "Play low D, middle D, C♯ and D, then practise crossing from B to C♯."
      - "Play D major slowly, opening the half-hole for its top two notes."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: oboe-lightly-row-across-the-half-hole
    instrument: oboe
    title: "Lightly Row across the half-hole"
    level: beginner
    category: repertoire
    order: 12
    videoPath: oboe/lightly-row-across-the-half-hole.mp4
    thumbPath: oboe/lightly-row-across-the-half-hole.jpg
    description: "Begin on middle D and this German folk tune falls D, B, B, then C, A, A. Each time you leave D, the half-hole must close as the other fingers lift. Keep your right hand hovering so it can return in one movement."
    practiceSteps:
      - "Move between D and B until neither note squeaks."
      - "Play the rising line G, A, B, C, D."
      - "Play the whole song at the speed of your slowest change."
  - id: oboe-the-thumb-octave-key-e-to-g
    instrument: oboe
    title: "The thumb octave key: E to G"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: oboe/the-thumb-octave-key-e-to-g.mp4
    thumbPath: oboe/the-thumb-octave-key-e-to-g.jpg
    description: "Above the half-hole notes, E, F♯ and G use their low fingerings plus the octave key by your left thumb. The half-hole closes again for all of them. These notes go sharp if you bite, so let faster air hold them up."
    practiceSteps:
      - "Play low E, then nudge the octave key with the tip of your thumb."
      - "Alternate middle D and E, closing the half-hole as the thumb presses."
      - "Climb G major and hold the top note with your teeth well apart."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: oboe-plain-f-and-forked-f
    instrument: oboe
    title: "Plain F and forked F"
    level: beginner
    category: technique
    order: 14
    videoPath: oboe/plain-f-and-forked-f.mp4
    thumbPath: oboe/plain-f-and-forked-f.jpg
    description: "For plain F, finger E and add the small F key with your right ring finger. That finger cannot also reach its own hole in time for D or E♭, so next to those notes use forked F: left hand down, with right index and ring fingers on their holes. Choose plain F whenever you are free to, as it is usually clearer."
    practiceSteps:
      - "Alternate E and plain F in the low octave."
      - "Alternate D and forked F, moving just your right middle finger."
      - "Play F major with plain F at both ends, adding the octave key at the top."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: oboe-frere-jacques-in-f
    instrument: oboe
    title: "Frère Jacques in F"
    level: beginner
    category: repertoire
    order: 15
    videoPath: oboe/frere-jacques-in-f.mp4
    thumbPath: oboe/frere-jacques-in-f.jpg
    description: "In F major this round starts F, G, A, F, where plain F works well. Its quick bar goes C, D, C, B♭, A, F and dips in and out of the half-hole. The closing bells usually drop to low C, so for now go up from F to third-space C and back."
    practiceSteps:
      - "Play the first four bars, checking the B♭."
      - "Loop C, D, C, B♭ in slow eighth notes."
      - "Play it as a round with a friend or with a recording of yourself."
  - id: oboe-is-it-you-or-the-reed
    instrument: oboe
    title: "Is it you or the reed?"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: oboe/is-it-you-or-the-reed.mp4
    thumbPath: oboe/is-it-you-or-the-reed.jpg
    description: "A reed that is too soft tends to sound buzzy and flat, and one that is too hard is tiring and slow to speak. Cracks, chips or mould mean it is finished. Tune with your air and lips while the reed stays pushed fully in, and leave any scraping to your teacher."
    practiceSteps:
      - "Look at each of your reeds against the light for damage."
      - "Play the same A on each and compare pitch and effort."
      - "Number the good ones and use them on alternate days."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 8
      dynamic: mf
  - id: oboe-slurs-through-e-flat-major
    instrument: oboe
    title: "Slurs through E♭ major"
    level: beginner
    category: technique
    order: 17
    videoPath: oboe/slurs-through-e-flat-major.mp4
    thumbPath: oboe/slurs-through-e-flat-major.jpg
    description: "A slur joins notes with one tongue stroke at the start. This scale adds E♭, which is D plus the right little-finger E♭ key, and A♭, which is G plus the left little-finger G♯ key. Its F follows E♭, so it must be forked."
    practiceSteps:
      - "Slur low E♭, forked F and G without a gap."
      - "Slur G, A♭, B♭ with your left little finger staying close."
      - "Slur the whole scale, opening the half-hole for the top D and E♭."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: oboe-ode-to-joy-with-forked-f
    instrument: oboe
    title: "Ode to Joy with forked F"
    level: beginner
    category: repertoire
    order: 18
    videoPath: oboe/ode-to-joy-with-forked-f.mp4
    thumbPath: oboe/ode-to-joy-with-forked-f.jpg
    description: "Start on middle D and Beethoven's melody sits in B♭, a favourite band key. The opening D, D, E♭, F moves from half-hole notes to forked F with the thumb octave key. Your left index finger and thumb have to trade jobs at the same instant."
    practiceSteps:
      - "Pencil a small mark over every F that sits beside D or E♭."
      - "Slur D, E♭, F, E♭, D, watching the half-hole close for F."
      - "Play the first eight bars in smooth two-bar groups."
  - id: oboe-quiet-notes-that-keep-going
    instrument: oboe
    title: "Quiet notes that keep going"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: oboe/quiet-notes-that-keep-going.mp4
    thumbPath: oboe/quiet-notes-that-keep-going.jpg
    description: "To play softly, cushion the reed a little more with your lips while the air stays quick. If you just blow less, the note sags and then cuts out. For a louder sound, let the reed open and keep the same firm support."
    practiceSteps:
      - "Play G loudly with a relaxed, round mouth."
      - "Play it softly, drawing your lip corners inwards."
      - "Move from loud to soft over eight beats without the sound stopping."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 8
      dynamic: p
  - id: oboe-crisp-staccato-on-the-reed
    instrument: oboe
    title: "Crisp staccato on the reed"
    level: beginner
    category: technique
    order: 20
    videoPath: oboe/crisp-staccato-on-the-reed.mp4
    thumbPath: oboe/crisp-staccato-on-the-reed.jpg
    description: "The reed responds so quickly that short notes are an oboe speciality. Keep the air pressing forward and let the tongue rest lightly on the reed during each gap. The jaw should not chew along with the rhythm."
    practiceSteps:
      - "Hold A, then divide it into short notes with your tongue alone."
      - "Watch your chin in a mirror while you play eight more."
      - "Play G major in short, even eighth notes."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: eighth
  - id: oboe-simple-gifts-smooth-and-short
    instrument: oboe
    title: "Simple Gifts, smooth and short"
    level: beginner
    category: repertoire
    order: 21
    videoPath: oboe/simple-gifts-smooth-and-short.mp4
    thumbPath: oboe/simple-gifts-smooth-and-short.jpg
    description: "This Shaker dance song starts with two low Ds leading up to G. In G major it mixes neat repeated notes with little runs up to the half-hole. Use staccato for the dancing notes and slurs for the pairs that flow."
    practiceSteps:
      - "Start the low D upbeat five times with a loose jaw."
      - "Mark slurs and breaths, including where to breathe out."
      - "Play the song through, then repeat it quietly."
  - id: oboe-what-the-crow-tells-you
    instrument: oboe
    title: "What the crow tells you"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: oboe/what-the-crow-tells-you.mp4
    thumbPath: oboe/what-the-crow-tells-you.jpg
    description: "Put a soaked reed in your mouth up to the thread and blow without lip pressure to hear its crow. Many good reeds crow near C with more than one pitch sounding, though styles of scrape differ. A wild rattle suggests a reed that is too open or loose, and a thin single peep one that is stiff or closed."
    practiceSteps:
      - "Crow your best reed from soft to loud and note its pitch."
      - "Crow your other reeds and predict how each will play."
      - "Test each prediction on a held C."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 10
      dynamic: mf
  - id: oboe-the-side-octave-key-a-to-c
    instrument: oboe
    title: "The side octave key: A to C"
    level: intermediate
    category: technique
    order: 2
    videoPath: oboe/the-side-octave-key-a-to-c.mp4
    thumbPath: oboe/the-side-octave-key-a-to-c.jpg
    description: "From the A above the staff to high C, use the second octave key, pressed with the side of your left index finger. Tilt the hand slightly so the fingertip stays on its own key. On a semi-automatic oboe the thumb can stay on the first octave key, which smooths the change."
    practiceSteps:
      - "Rock silently between upper G and A with the smallest wrist movement."
      - "Slur G, A, B, C and back, keeping the half-hole shut."
      - "Play B♭ major from the middle of the staff, with forked F after E♭."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: oboe-the-swan-theme-from-swan-lake
    instrument: oboe
    title: "The swan theme from Swan Lake"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: oboe/the-swan-theme-from-swan-lake.mp4
    thumbPath: oboe/the-swan-theme-from-swan-lake.jpg
    description: "Tchaikovsky's B minor melody begins on a held upper F♯, drops to B and climbs back by step. That climb passes through the half-hole notes to the thumb octave key. Keep the long F♯ growing so that the eighth notes flow out of it."
    practiceSteps:
      - "Slur B, C♯, D, E, F♯ with no bump at the half-hole."
      - "Hold the opening note softly, checking that it is not sharp."
      - "Play the first phrase as a single arch."
  - id: oboe-opening-up-the-lowest-notes
    instrument: oboe
    title: "Opening up the lowest notes"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: oboe/opening-up-the-lowest-notes.mp4
    thumbPath: oboe/opening-up-the-lowest-notes.jpg
    description: "Low C, B and B♭ need a reed that is free to vibrate, and they sag without support. Play nearer the tip with the jaw lowered, and keep the air firm. The right little finger takes C, and the left little finger adds the keys for B and B♭."
    practiceSteps:
      - "Slur from low E down to C, making sure your ring finger stays sealed."
      - "Add B and B♭, using a fingering chart to find their keys."
      - "Tongue low C gently five times, then hold it up to pitch."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 10
      dynamic: mf
  - id: oboe-choosing-among-three-fs
    instrument: oboe
    title: "Choosing among three Fs"
    level: intermediate
    category: technique
    order: 5
    videoPath: oboe/choosing-among-three-fs.mp4
    thumbPath: oboe/choosing-among-three-fs.jpg
    description: "Many oboes have a left F key, which lets the left little finger turn E into F. It gives the clear sound of plain F while leaving your right ring finger free for D or E♭. Forked F is still needed when that little finger is busy, or if your oboe lacks the key."
    practiceSteps:
      - "Compare the tone of every F your oboe offers."
      - "Slur D, F, E♭, F with left F if you have it, then with the fork."
      - "Play two octaves of B♭ major, deciding on each F beforehand."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: quarter
  - id: oboe-jesu-joy-of-mans-desiring
    instrument: oboe
    title: "Jesu, Joy of Man's Desiring"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: oboe/jesu-joy-of-mans-desiring.mp4
    thumbPath: oboe/jesu-joy-of-mans-desiring.jpg
    description: "Bach's flowing line in G major moves in unbroken groups of three. With no rests to help, you need separate places to breathe out and to breathe in. Each can be very quick if you shorten the note before it."
    practiceSteps:
      - "Slur the first four bars in threes with even fingers."
      - "Mark an out-breath, then an in-breath a bar or two later."
      - "Play eight bars with that plan and a steady pulse."
  - id: oboe-keeping-e-f-and-g-from-going-sharp
    instrument: oboe
    title: "Keeping E, F and G from going sharp"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: oboe/keeping-e-f-and-g-from-going-sharp.mp4
    thumbPath: oboe/keeping-e-f-and-g-from-going-sharp.jpg
    description: "The notes at the top of the staff rise easily when tired lips hand the work to the jaw. They also climb if the reed creeps further into your mouth. Return to the tip, part your teeth and let the air carry the pitch."
    practiceSteps:
      - "Play low G, then upper G, and compare their tuning."
      - "Bend the upper note flat on purpose, then bring it just up to centre."
      - "Hold E and F with the same open feeling."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 10
      dynamic: mf
  - id: oboe-left-e-flat-in-flat-keys
    instrument: oboe
    title: "Left E♭ in flat keys"
    level: intermediate
    category: technique
    order: 8
    videoPath: oboe/left-e-flat-in-flat-keys.mp4
    thumbPath: oboe/left-e-flat-in-flat-keys.jpg
    description: "Your right little finger cannot move cleanly between the D♭ and E♭ keys. When those notes are neighbours, take E♭ with the left little finger. Reading ahead matters, because the choice has to be made before you arrive."
    practiceSteps:
      - "Compare right and left E♭, which should sound the same."
      - "Slur middle D♭, left E♭ and forked F up and down."
      - "Play A♭ major, using left E♭ in both directions."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: oboe-the-oboes-answer-in-morning-mood
    instrument: oboe
    title: "The oboe's answer in Morning Mood"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: oboe/the-oboes-answer-in-morning-mood.mp4
    thumbPath: oboe/the-oboes-answer-in-morning-mood.jpg
    description: "In Grieg's sunrise the flute plays first and the oboe answers with the same rocking figure. The key is E major, so the left little finger is often busy with G♯. Enter as though you had been playing along silently, at the same tempo and volume."
    practiceSteps:
      - "Play E major, using left D♯ next to C♯."
      - "Slur B, G♯, F♯, E and back with a quiet, even tone."
      - "Imagine the flute's four bars, breathe late and play your answer."
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: eighth
  - id: oboe-giving-the-tuning-a
    instrument: oboe
    title: "Giving the tuning A"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: oboe/giving-the-tuning-a.mp4
    thumbPath: oboe/giving-the-tuning-a.jpg
    description: "Orchestras tune to the oboe, so your A must be right from its first moment. Hear the pitch inwardly, start without an accent and use no vibrato. Hold your ground when others join in, since it is easy to drift towards them."
    practiceSteps:
      - "Warm the top joint in your hands and play for a few minutes."
      - "Start A with your eyes shut, then look to see how close it is."
      - "Give three matching As of ten seconds each."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 10
      dynamic: mf
  - id: oboe-chromatic-scale-and-octave-keys
    instrument: oboe
    title: "Chromatic scale and octave keys"
    level: intermediate
    category: technique
    order: 11
    videoPath: oboe/chromatic-scale-and-octave-keys.mp4
    thumbPath: oboe/chromatic-scale-and-octave-keys.jpg
    description: "Two chromatic octaves use every register device on the oboe. The half-hole covers C♯ to E♭, the thumb key E to G♯, and the side key A to C. At the bottom, the right little finger has to slide from C to C♯, which works only with light pressure."
    practiceSteps:
      - "Slide between low C and C♯ without pulling your ring finger off its hole."
      - "Loop the three places where the register fingering changes."
      - "Play the full scale with plain F throughout."
    exercise:
      kind: scale
      key: "C"
      mode: chromatic
      octaves: 2
      tempo: 60
      noteValue: eighth
  - id: oboe-adagio-from-marcellos-concerto
    instrument: oboe
    title: "Adagio from Marcello's Concerto"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: oboe/adagio-from-marcellos-concerto.mp4
    thumbPath: oboe/adagio-from-marcellos-concerto.jpg
    description: "In the slow movement of Alessandro Marcello's D minor concerto, the oboe rises through broken chords over pulsing strings. Each repetition of a pattern on a new pitch should say something a little different. Learn the plain melody before any decorated version."
    practiceSteps:
      - "Count the introduction in eighth notes and enter without a bump."
      - "Mark each step of the first sequence louder or softer than the last."
      - "Play the opening solo with your out-breaths and in-breaths written in."
  - id: oboe-first-vibrato-pulses
    instrument: oboe
    title: "First vibrato pulses"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: oboe/first-vibrato-pulses.mp4
    thumbPath: oboe/first-vibrato-pulses.jpg
    description: "Oboe vibrato comes from small swells in air pressure, laid over a note that is already steady. Begin with slow, deliberate pushes and let them become lighter as they speed up. Keep the lips still so the reed's opening does not change."
    practiceSteps:
      - "Hiss with four gentle surges and no gaps between them."
      - "Put two surges in each slow beat on middle D."
      - "Work up to four in a beat, returning to a plain note between tries."
    exercise:
      kind: longTone
      note: "D5"
      durationSec: 12
      dynamic: mf
  - id: oboe-high-c-sharp-d-and-e-flat
    instrument: oboe
    title: "High C♯, D and E♭"
    level: intermediate
    category: technique
    order: 14
    videoPath: oboe/high-c-sharp-d-and-e-flat.mp4
    thumbPath: oboe/high-c-sharp-d-and-e-flat.jpg
    description: 'Above high C the fingerings no longer copy the lower octave, and the left index finger acts as a vent again. The details vary between oboes, so use a chart for your system. Roll in a little more reed and think "ee", with fast air and no bite.'
    practiceSteps:
      - "Learn high C♯ and D silently, then slur up to each from C."
      - "Try slightly different half-hole openings on D before adding E♭."
      - "Play D major over two octaves, resting after each attempt."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 2
      tempo: 60
      noteValue: quarter
  - id: oboe-the-arrival-of-the-queen-of-sheba
    instrument: oboe
    title: "The Arrival of the Queen of Sheba"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: oboe/the-arrival-of-the-queen-of-sheba.mp4
    thumbPath: oboe/the-arrival-of-the-queen-of-sheba.jpg
    description: "In this sinfonia from Handel's Solomon, two oboes chatter in B♭ major, often in thirds. The duet sparkles when both players agree on the length of every note. Keep the tongue light and plan your Fs before adding speed."
    practiceSteps:
      - "Play B♭ major in broken thirds, marking each forked or left F."
      - "Practise the first oboe entry at half speed with lifted eighth notes."
      - "Record one part and play the other against it."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 2
      tempo: 80
      noteValue: eighth
  - id: oboe-ending-notes-without-a-click
    instrument: oboe
    title: "Ending notes without a click"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: oboe/ending-notes-without-a-click.mp4
    thumbPath: oboe/ending-notes-without-a-click.jpg
    description: "Stopping a long note with the tongue sounds abrupt, and dropping the support makes it droop. For a rounded ending, close the lips gradually around the reed while the air keeps leaning forward. The sound should vanish before the support does."
    practiceSteps:
      - "Fade a B to silence over six beats."
      - "Shorten the same taper to two beats, then one."
      - "Try it on low F♯, where the note wants to stop early."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 12
      dynamic: p
  - id: oboe-clearing-water-from-the-keys
    instrument: oboe
    title: "Clearing water from the keys"
    level: intermediate
    category: technique
    order: 17
    videoPath: oboe/clearing-water-from-the-keys.mp4
    thumbPath: oboe/clearing-water-from-the-keys.jpg
    description: "A gurgle or a sudden wrong octave often means water in a tone hole. Swab the bore, then blot under the key with ungummed pad paper. Pull a swab slowly and stop if it sticks, because a repairer can remove it far more safely than force can."
    practiceSteps:
      - "Check your swab for knots and dry the top joint."
      - "Slip paper under an octave key, close it gently and open it before removing the paper."
      - "Slur octaves on E and A to check that both vents are clear."
  - id: oboe-dances-from-bachs-first-suite
    instrument: oboe
    title: "Dances from Bach's first suite"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: oboe/dances-from-bachs-first-suite.mp4
    thumbPath: oboe/dances-from-bachs-first-suite.jpg
    description: "The first minuet of the Orchestral Suite No. 1 in C major gives the oboes the melody with the violins. Feel the bars in pairs, with more weight on the first of each. Separate the quarter notes with rounded endings so that the dance lifts without pecking."
    practiceSteps:
      - "Step through eight bars of the minuet while singing it."
      - "Play it with tapered quarter notes and smoother eighth notes."
      - "Take both repeats, breathing out at one cadence and in at the next."
  - id: oboe-building-lip-endurance
    instrument: oboe
    title: "Building lip endurance"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: oboe/building-lip-endurance.mp4
    thumbPath: oboe/building-lip-endurance.jpg
    description: "When the lip muscles tire, the jaw starts biting and air leaks from the corners. Playing on in that state only trains the bite. Stamina grows from short spells of good playing with proper rests, on a reed that is comfortable."
    practiceSteps:
      - "Hold upper F for twelve seconds and rest for twelve."
      - "Repeat up to five times, stopping when the pitch begins to climb."
      - "Note how many were steady and aim for one more next week."
    exercise:
      kind: longTone
      note: "F5"
      durationSec: 12
      dynamic: mf
  - id: oboe-tidy-trills-and-turns
    instrument: oboe
    title: "Tidy trills and turns"
    level: intermediate
    category: technique
    order: 20
    videoPath: oboe/tidy-trills-and-turns.mp4
    thumbPath: oboe/tidy-trills-and-turns.jpg
    description: "A trill should need only one or two quick fingers. Where the normal fingerings cross the half-hole, as from third-space C to D, the oboe has trill keys to help. A turn uses normal fingerings to visit the note above, the main note, the note below and the main note again."
    practiceSteps:
      - "Trill A to B in strict sixteenth notes with a loose hand."
      - "Find the C to D trill on your oboe's chart and match that evenness."
      - "Play a turn on G, then use it to finish a trill."
  - id: oboe-schumanns-second-romance
    instrument: oboe
    title: "Schumann's second Romance"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: oboe/schumanns-second-romance.mp4
    thumbPath: oboe/schumanns-second-romance.jpg
    description: "The middle piece of the Three Romances, Op. 94, is marked simple and heartfelt. Its A major melody offers very few rests, so pacing matters as much as tone. Keep the opening easy and save your strength for the stormier middle section."
    practiceSteps:
      - "Play A major slowly, matching the colour of C♯ to its neighbours."
      - "Learn the first eight bars with a light vibrato and tapered endings."
      - "Play the whole first section, noting where you need to release stale air."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: eighth
  - id: oboe-reading-the-scrape-of-a-reed
    instrument: oboe
    title: "Reading the scrape of a reed"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: oboe/reading-the-scrape-of-a-reed.mp4
    thumbPath: oboe/reading-the-scrape-of-a-reed.jpg
    description: "Held to the light, a reed shows a thin tip, a thicker heart behind it and a back that varies with the style of scrape. Broadly, the tip governs response and the heart gives stability. Scraping cannot be undone, and reed knives are very sharp, so use one only with a teacher or an experienced adult."
    practiceSteps:
      - "Sketch the light and dark areas on both blades of a good reed."
      - "Compare a poor reed, testing a soft low start and a held high C."
      - "Take your notes to your teacher and agree on one small adjustment."
    exercise:
      kind: longTone
      note: "C6"
      durationSec: 10
      dynamic: mp
  - id: oboe-slurring-down-to-the-low-register
    instrument: oboe
    title: "Slurring down to the low register"
    level: advanced
    category: technique
    order: 2
    videoPath: oboe/slurring-down-to-the-low-register.mp4
    thumbPath: oboe/slurring-down-to-the-low-register.jpg
    description: "Downward slurs are harder on the oboe than upward ones, because the upper note tends to hang on. Release the embouchure towards the tip just before the fingers move. Keep the support, and make sure the half-hole and octave keys close on time."
    practiceSteps:
      - 'Slur upper G to low G, changing from "ee" to "oh".'
      - "Continue with falling octaves on F, E and D."
      - "Slur from upper A to low D without an accent on landing."
  - id: oboe-mozarts-oboe-concerto-in-c
    instrument: oboe
    title: "Mozart's Oboe Concerto in C"
    level: advanced
    category: repertoire
    order: 3
    videoPath: oboe/mozarts-oboe-concerto-in-c.mp4
    thumbPath: oboe/mozarts-oboe-concerto-in-c.jpg
    description: "The soloist enters with a quick scale to a long high C, held while the orchestra has the tune. Let that note develop without climbing in pitch. The passagework that follows needs clear articulation and the good humour of a comic opera."
    practiceSteps:
      - "Practise the opening scale so it lands exactly on the beat."
      - "Hold high C for four bars while imagining the violins' theme."
      - "Work through the next run with two notes slurred and two tongued."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 2
      tempo: 112
      noteValue: eighth
  - id: oboe-soft-entries-on-low-notes
    instrument: oboe
    title: "Soft entries on low notes"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: oboe/soft-entries-on-low-notes.mp4
    thumbPath: oboe/soft-entries-on-low-notes.jpg
    description: "A quiet low entry needs the air ready and the reed damped by the lips without being shut. Close the keys early, build the pressure behind your tongue and release it slowly. If it fails on every reed, have the oboe checked for leaks."
    practiceSteps:
      - "Fade low D to pianissimo and freeze your embouchure there."
      - "Restart the note from that position after a counted bar of rest."
      - "Aim for five clean entries in a row, then try low C."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 12
      dynamic: pp
  - id: oboe-speeding-up-the-single-tongue
    instrument: oboe
    title: "Speeding up the single tongue"
    level: advanced
    category: technique
    order: 5
    videoPath: oboe/speeding-up-the-single-tongue.mp4
    thumbPath: oboe/speeding-up-the-single-tongue.jpg
    description: "A fast tongue travels a very short distance and barely touches the reed. Brief bursts teach that movement without building tension. At speed, think of long notes, since the reed makes them sound short enough by itself."
    practiceSteps:
      - "Tongue five quick notes on B, then rest for a beat."
      - "Extend the burst to nine notes, then put it on a scale."
      - "Play two octaves with the same light stroke, slowing down if it stiffens."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 2
      tempo: 132
      noteValue: eighth
  - id: oboe-rossinis-la-scala-di-seta
    instrument: oboe
    title: "Rossini's La scala di seta"
    level: advanced
    category: repertoire
    order: 6
    videoPath: oboe/rossinis-la-scala-di-seta.mp4
    thumbPath: oboe/rossinis-la-scala-di-seta.jpg
    description: "This overture gives the oboe a slow, singing solo and then a famously quick tongued one. The fast solo usually comes apart because fingers and tongue disagree. Make the fingers perfectly rhythmic first, then add the lightest possible articulation."
    practiceSteps:
      - "Play the slow solo with a singer's breaths."
      - "Slur the fast solo against a metronome, then tongue it at the same speed."
      - "Join the two in one run-through to practise the change of character."
  - id: oboe-shading-the-pitch-with-vowels
    instrument: oboe
    title: "Shading the pitch with vowels"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: oboe/shading-the-pitch-with-vowels.mp4
    thumbPath: oboe/shading-the-pitch-with-vowels.jpg
    description: 'Small changes inside the mouth move the pitch while leaving the tone intact. An "ee" shape raises a note and an "aw" lowers it, helped by taking slightly more or less reed. This is how you lower a major third by about 14 cents to settle a woodwind chord.'
    practiceSteps:
      - "Bend third-space C♯ slightly each way without changing volume."
      - "Against a sounding A, lower the C♯ until the beating stops."
      - "Return to the tuner's centre and hold it there."
    exercise:
      kind: longTone
      note: "C#5"
      durationSec: 14
      dynamic: mp
  - id: oboe-reaching-high-e-f-and-g
    instrument: oboe
    title: "Reaching high E, F and G"
    level: advanced
    category: technique
    order: 8
    videoPath: oboe/reaching-high-e-f-and-g.mp4
    thumbPath: oboe/reaching-high-e-f-and-g.jpg
    description: "The top notes depend on a stable reed, fast air and the right fingering for your oboe. Many use the left little finger on the G♯ and E♭ keys, and a third octave key helps if you have one. Keep the sessions short, as these notes tempt you to bite."
    practiceSteps:
      - "Choose fingerings for high E and F from a chart and slur up to them from D."
      - "Add F♯ and G once F speaks without extra jaw pressure."
      - "Play F major over two octaves, then loosen up on low notes."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 72
      noteValue: quarter
  - id: oboe-the-solo-in-brahmss-violin-concerto
    instrument: oboe
    title: "The solo in Brahms's Violin Concerto"
    level: advanced
    category: repertoire
    order: 9
    videoPath: oboe/the-solo-in-brahmss-violin-concerto.mp4
    thumbPath: oboe/the-solo-in-brahmss-violin-concerto.jpg
    description: "The Adagio opens with a long F major oboe melody over a wind chorus. It begins by outlining the tonic chord, so each interval is heard against held harmony. Carry the line through the falling notes and keep enough in reserve for the later phrases."
    practiceSteps:
      - "Tune F, A and C against a sustained F."
      - "Play the first phrase without vibrato while subdividing eighth notes."
      - "Play the full solo, marking just one main climax."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 14
      dynamic: p
  - id: oboe-swelling-and-fading-on-one-note
    instrument: oboe
    title: "Swelling and fading on one note"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: oboe/swelling-and-fading-on-one-note.mp4
    thumbPath: oboe/swelling-and-fading-on-one-note.jpg
    description: "The messa di voce grows from very soft to full and back again. The reed must be allowed to open as the air increases and be cushioned as it eases. Most players fade too quickly, so give the second half as much time as the first."
    practiceSteps:
      - "Swell and fade on middle E over eight beats."
      - "Extend it to sixteen, keeping the loudest point in the middle."
      - "Repeat on C and low G, noting which way each drifts."
    exercise:
      kind: longTone
      note: "E5"
      durationSec: 16
      dynamic: mp
  - id: oboe-harmonic-fingerings-for-quiet-colour
    instrument: oboe
    title: "Harmonic fingerings for quiet colour"
    level: advanced
    category: technique
    order: 11
    videoPath: oboe/harmonic-fingerings-for-quiet-colour.mp4
    thumbPath: oboe/harmonic-fingerings-for-quiet-colour.jpg
    description: "Adding an octave key to the lowest fingerings can produce a veiled note a twelfth higher. Low D with the side octave key, for example, gives the A above the staff. These harmonics are useful for distant endings, though they need careful tuning."
    practiceSteps:
      - "Play a normal upper A, then find its harmonic from low D."
      - "Do the same for B♭ from low E♭ and B from low E."
      - "Alternate each pair, matching the pitch as the colour changes."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 12
      dynamic: pp
  - id: oboe-the-eroica-funeral-march
    instrument: oboe
    title: "The Eroica funeral march"
    level: advanced
    category: repertoire
    order: 12
    videoPath: oboe/the-eroica-funeral-march.mp4
    thumbPath: oboe/the-eroica-funeral-march.jpg
    description: "In the second movement of Beethoven's Third Symphony, the oboe takes the C minor theme from the violins. The tempo is so slow that dotted rhythms easily soften into triplets. Keep them exact, and make accents with weight of air and no hardness of tongue."
    practiceSteps:
      - "Clap the theme while counting the smallest subdivision."
      - "Play it softly with a straight tone and precise note lengths."
      - "Add the printed dynamics, checking the pitch at each swell."
  - id: oboe-vibrato-for-different-styles
    instrument: oboe
    title: "Vibrato for different styles"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: oboe/vibrato-for-different-styles.mp4
    thumbPath: oboe/vibrato-for-different-styles.jpg
    description: "In Baroque music vibrato often works best as an ornament on chosen notes, while a Romantic solo may want it almost throughout. In a unison with flute or clarinet, less of it helps the blend. Being able to start and stop it at will makes each of these a choice."
    practiceSteps:
      - "Begin upper F♯ straight and let the vibrato grow from halfway."
      - "Reverse this, calming the note to a straight finish."
      - "Record one phrase in a Baroque and a Romantic manner and compare them."
    exercise:
      kind: longTone
      note: "F#5"
      durationSec: 16
      dynamic: mf
  - id: oboe-little-finger-routes-in-d-flat-major
    instrument: oboe
    title: "Little-finger routes in D♭ major"
    level: advanced
    category: technique
    order: 14
    videoPath: oboe/little-finger-routes-in-d-flat-major.mp4
    thumbPath: oboe/little-finger-routes-in-d-flat-major.jpg
    description: "With five flats, each little-finger choice decides the next. D♭ takes the right little finger, so E♭ goes to the left and the F after it is forked. Low C to D♭ needs a slide, unless your oboe has an extra C key beside the right ring finger."
    practiceSteps:
      - "Write L or R over each E♭ in a passage with four or five flats."
      - "Loop D♭, E♭, F, G♭ and A♭, keeping the forked F as full as the rest."
      - "Play two octaves in uneven rhythms, then evenly."
    exercise:
      kind: scale
      key: "Db"
      mode: major
      octaves: 2
      tempo: 92
      noteValue: eighth
  - id: oboe-andantino-from-tchaikovskys-fourth
    instrument: oboe
    title: "Andantino from Tchaikovsky's Fourth"
    level: advanced
    category: repertoire
    order: 15
    videoPath: oboe/andantino-from-tchaikovskys-fourth.mp4
    thumbPath: oboe/andantino-from-tchaikovskys-fourth.jpg
    description: "This B♭ minor solo is an almost unbroken line of eighth notes, marked to be played simply but gracefully. With so little rhythmic variety, direction must come from the air. Small breaths, out and then in, keep the long paragraph from becoming a struggle."
    practiceSteps:
      - "Play B♭ minor slowly, settling your E♭ and F fingerings."
      - "Mark the note towards which each four-bar group moves."
      - "Play the solo in time, hiding each breath in a tapered note."
    exercise:
      kind: scale
      key: "Bb"
      mode: naturalMinor
      octaves: 2
      tempo: 66
      noteValue: eighth
  - id: oboe-first-steps-in-circular-breathing
    instrument: oboe
    title: "First steps in circular breathing"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: oboe/first-steps-in-circular-breathing.mp4
    thumbPath: oboe/first-steps-in-circular-breathing.jpg
    description: "Circular breathing uses air stored in the cheeks to keep the reed sounding while you sniff through your nose. The oboe's small airflow makes it a good instrument to learn on. The join is easiest to hide in a trill, and you still need chances to breathe out."
    practiceSteps:
      - "Blow bubbles in a glass of water through a thin straw, using only cheek air, sniffing as you do."
      - "Practise switching back to lung air without a gap, first on the straw and then the reed."
      - "Try one switch during a trill, resting if you feel light-headed."
  - id: oboe-double-tonguing-on-a-double-reed
    instrument: oboe
    title: "Double tonguing on a double reed"
    level: advanced
    category: technique
    order: 17
    videoPath: oboe/double-tonguing-on-a-double-reed.mp4
    thumbPath: oboe/double-tonguing-on-a-double-reed.jpg
    description: 'Alternating "tee" on the reed with "kee" on the roof of the mouth can take you beyond your single-tongue speed. The "kee" tends to disturb the pitch, so keep it forward and shallow. Begin in the middle of the staff, where the oboe is most forgiving.'
    practiceSteps:
      - 'Play slow "kee" strokes on the reed alone, holding the pitch level.'
      - "Alternate the two syllables on B until they match."
      - "Play a scale at a speed where you can compare single and double tonguing."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 152
      noteValue: eighth
  - id: oboe-ravels-le-tombeau-de-couperin
    instrument: oboe
    title: "Ravel's Le tombeau de Couperin"
    level: advanced
    category: repertoire
    order: 18
    videoPath: oboe/ravels-le-tombeau-de-couperin.mp4
    thumbPath: oboe/ravels-le-tombeau-de-couperin.jpg
    description: "The Prélude opens with a soft, swirling oboe figure that keeps crossing between registers. It flows only when the half-hole finger and the right hand move tiny distances. Treat the ornaments as part of the rhythm and keep one stream of air beneath everything."
    practiceSteps:
      - "Loop the first six notes slowly until every change is clean."
      - "Practise the opening bars with a pause on a different note of each group."
      - "Build the tempo in small steps without getting louder."
  - id: oboe-keeping-a-set-of-concert-reeds
    instrument: oboe
    title: "Keeping a set of concert reeds"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: oboe/keeping-a-set-of-concert-reeds.mp4
    thumbPath: oboe/keeping-a-set-of-concert-reeds.jpg
    description: "Cane changes with weather and age, so one favourite reed is a risk. Keep several at different stages and judge them by the same tests: response, pitch, then tone. A reed that speaks reliably will serve you better on stage than a beautiful one that sometimes fails."
    practiceSteps:
      - "Test each reed on a soft low entry, an octave slur and a long fade."
      - "Write down the results with the date and the weather."
      - "Choose a first reed and a spare in the room where you will perform."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 14
      dynamic: p
  - id: oboe-ornamenting-a-baroque-slow-movement
    instrument: oboe
    title: "Ornamenting a Baroque slow movement"
    level: advanced
    category: technique
    order: 20
    videoPath: oboe/ornamenting-a-baroque-slow-movement.mp4
    thumbPath: oboe/ornamenting-a-baroque-slow-movement.jpg
    description: "Baroque players were expected to decorate a plain line, especially on a repeat. Passing notes can fill a third, an appoggiatura can lean on a strong beat, and a cadence usually asks for a trill from the note above. Good ornaments fit the bass and leave the melody recognisable."
    practiceSteps:
      - "Play eight bars of a Handel or Telemann slow movement exactly as printed."
      - "Add a cadential trill and two passing figures, checking them against the bass."
      - "Play the plain and decorated versions at the same tempo."
  - id: oboe-the-saint-saens-oboe-sonata
    instrument: oboe
    title: "The Saint-Saëns Oboe Sonata"
    level: advanced
    category: repertoire
    order: 21
    videoPath: oboe/the-saint-saens-oboe-sonata.mp4
    thumbPath: oboe/the-saint-saens-oboe-sonata.jpg
    description: "Saint-Saëns wrote this D major sonata in 1921, the last year of his life. Its middle movement frames a lilting pastoral dance with free, shepherd-like calls. Give the calls time and direction, then let the dance settle into a dependable pulse."
    practiceSteps:
      - "Play the opening call strictly once to learn its proportions."
      - "Repeat it freely, easing into and out of each flourish."
      - "Practise the move into the Allegretto, hearing its tempo before you begin."
