# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: flute-first-sounds-on-the-headjoint
    instrument: flute
    title: "First sounds on the headjoint"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: flute/first-sounds-on-the-headjoint.mp4
    thumbPath: flute/first-sounds-on-the-headjoint.jpg
    description: "A flute sounds when a thin stream of air splits on the far edge of the blowing hole. Rest the lip plate in the dip of your chin, with your lower lip covering about a quarter of the hole. Beginners use a lot of air, so sit down and rest if you feel light-headed."
    practiceSteps:
      - "Use a mirror to centre the hole under your lips."
      - 'Say a silent "poo" and let the air carry on across the hole.'
      - "Aim a little higher or lower until you can make five clear sounds, resting between them."
  - id: flute-balancing-the-flute-for-b-a-and-g
    instrument: flute
    title: "Balancing the flute for B, A and G"
    level: beginner
    category: technique
    order: 2
    videoPath: flute/balancing-the-flute-for-b-a-and-g.mp4
    thumbPath: flute/balancing-the-flute-for-b-a-and-g.jpg
    description: "Hold the joints where there are no keys, twist them together gently and line up the blowing hole with the first key of the body. Your chin, the base of your left index finger and your right thumb carry the flute. B is left thumb and index finger; add the middle finger for A and the ring finger for G. Keep your right little finger on the E♭ key for all three."
    practiceSteps:
      - "Turn your head slightly left and bring the flute up to meet it."
      - "Hold B, A and G for four counts each."
      - "Move between the three notes without letting the flute roll."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 4
      dynamic: mf
  - id: flute-hot-cross-buns-on-three-notes
    instrument: flute
    title: "Hot Cross Buns on three notes"
    level: beginner
    category: repertoire
    order: 3
    videoPath: flute/hot-cross-buns-on-three-notes.mp4
    thumbPath: flute/hot-cross-buns-on-three-notes.jpg
    description: "This street cry steps down B, A, G, adding one finger at a time. The first two notes get one beat each and the G gets two. Lower each finger softly so the lip plate stays still on your chin."
    practiceSteps:
      - "Sing the tune while you finger it."
      - "Play B, A, G twice, giving each G its full two beats."
      - "Add four quick Gs and four quick As with little puffs of air, then finish with B, A, G."
  - id: flute-making-your-breath-last
    instrument: flute
    title: "Making your breath last"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: flute/making-your-breath-last.mp4
    thumbPath: flute/making-your-breath-last.jpg
    description: "Nothing on the flute holds your air back, so your lips have to do it. A small, flat opening makes a clearer sound and spends less breath than a wide one. Breathe in through your mouth and let your ribs and waist widen."
    practiceSteps:
      - "Blow on your palm and narrow the cool spot to the size of a coin."
      - "Play A with that same narrow stream for four counts."
      - "Rest, then try for six counts with your shoulders loose."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 6
      dynamic: mf
  - id: flute-starting-notes-with-too
    instrument: flute
    title: "Starting notes with too"
    level: beginner
    category: technique
    order: 5
    videoPath: flute/starting-notes-with-too.mp4
    thumbPath: flute/starting-notes-with-too.jpg
    description: "The tip of your tongue touches just behind your top teeth and drops away to release the note. From now on, use this in place of separate puffs. The air keeps moving, like a running tap with a finger flicked through it."
    practiceSteps:
      - 'Whisper "too, too, too, too" on one breath.'
      - "Play four quarter notes on G in the same way."
      - "Tongue four As and four Bs, checking in a mirror that your jaw stays still."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 4
      dynamic: mf
  - id: flute-au-clair-de-la-lune-in-two-breaths
    instrument: flute
    title: "Au clair de la lune in two breaths"
    level: beginner
    category: repertoire
    order: 6
    videoPath: flute/au-clair-de-la-lune-in-two-breaths.mp4
    thumbPath: flute/au-clair-de-la-lune-in-two-breaths.jpg
    description: "The opening of this French song goes G, G, G, A, B, A, then G, B, A, A, G. Its repeated notes need a neat tongue to be heard separately. Think of the line as one sentence, and breathe after the long G at its end."
    practiceSteps:
      - 'Say the rhythm on "too" while tapping the beat.'
      - "Play the line, taking an extra breath after the long A if you need one."
      - "Play it twice, with just one breath for each line."
  - id: flute-warm-air-for-f-and-low-e
    instrument: flute
    title: "Warm air for F and low E"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: flute/warm-air-for-f-and-low-e.mp4
    thumbPath: flute/warm-air-for-f-and-low-e.jpg
    description: "For F, finger G and add your right index finger; add the middle finger too for E. These lower notes like a gentle stream aimed a little further down into the hole. If one jumps up to a higher sound, ease off and relax the corners of your mouth."
    practiceSteps:
      - "Hold G, then add a finger for F without changing your air."
      - 'Step down to E, thinking of the vowel "aw".'
      - "Start F five times from silence, keeping the E♭ key down."
    exercise:
      kind: longTone
      note: "F4"
      durationSec: 6
      dynamic: mf
  - id: flute-b-flat-and-c-without-a-wobble
    instrument: flute
    title: "B♭ and C without a wobble"
    level: beginner
    category: technique
    order: 8
    videoPath: flute/b-flat-and-c-without-a-wobble.mp4
    thumbPath: flute/b-flat-and-c-without-a-wobble.jpg
    description: "B♭ uses the left thumb and both index fingers, while C uses only the left index finger. Both keep your right little finger on the E♭ key. With the thumb off for C, the flute stays put only if it rests firmly against the base of your left index finger."
    practiceSteps:
      - "Alternate A and B♭, swapping two fingers at exactly the same moment."
      - "Hold C and check that the flute does not roll towards you."
      - "Play F, G, A, B♭, C and back in slow quarter notes."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 6
      dynamic: mf
  - id: flute-ode-to-joy-with-a-b-flat
    instrument: flute
    title: "Ode to Joy with a B♭"
    level: beginner
    category: repertoire
    order: 9
    videoPath: flute/ode-to-joy-with-a-b-flat.mp4
    thumbPath: flute/ode-to-joy-with-a-b-flat.jpg
    description: "The first two lines of Beethoven's tune fit the five notes from F to C when you begin on A. The melody opens A, A, B♭, C, C, B♭, A, G, almost all by step. Each line ends with a long note and a short one before the held note, so count that bar carefully."
    practiceSteps:
      - "Practise A, B♭, C, B♭, A until no extra notes slip in."
      - "Clap the ending of the first line: long, short, hold."
      - "Play the first two lines, breathing after each held note."
  - id: flute-finding-the-second-octave
    instrument: flute
    title: "Finding the second octave"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: flute/finding-the-second-octave.mp4
    thumbPath: flute/finding-the-second-octave.jpg
    description: "From E upwards, the second octave repeats the fingerings of the first. Bring your lips slightly forward so the opening shrinks and the air travels faster and a little higher. Simply blowing harder makes the note harsh and sharp."
    practiceSteps:
      - 'Play low F, rest, then play the F above with a more forward "oo".'
      - "Try the same with E and G."
      - "Hold the upper F at a comfortable volume, without smiling."
    exercise:
      kind: longTone
      note: "F5"
      durationSec: 6
      dynamic: mf
  - id: flute-crossing-from-c-to-d
    instrument: flute
    title: "Crossing from C to D"
    level: beginner
    category: technique
    order: 11
    videoPath: flute/crossing-from-c-to-d.mp4
    thumbPath: flute/crossing-from-c-to-d.jpg
    description: "Middle D uses the left thumb, middle and ring fingers and three right-hand fingers, with the left index finger and right little finger lifted. Coming from C, every one of those fingers changes. Middle E♭ is the same as D with the right little finger back down."
    practiceSteps:
      - "Swap silently between C and D, watching your left index finger."
      - "Play C, D, E♭, D, C slowly until the changes are clean."
      - "Play F major up to the upper F and back, using E natural."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: flute-twinkle-twinkle-from-b-flat
    instrument: flute
    title: "Twinkle, Twinkle from B♭"
    level: beginner
    category: repertoire
    order: 12
    videoPath: flute/twinkle-twinkle-from-b-flat.mp4
    thumbPath: flute/twinkle-twinkle-from-b-flat.jpg
    description: "Starting on B♭, this tune leaps straight to the upper F and then steps to G. Get your lips ready for the higher note while you are still playing the lower one. The way home is E♭, D, C, B♭, which tests your newest fingerings."
    practiceSteps:
      - "Play B♭ to upper F five times, hearing the F in your head first."
      - "Practise F, E♭, D, C, B♭ with your left index finger up for E♭ and D."
      - "Play the whole tune, breathing every two bars."
  - id: flute-tuning-with-the-headjoint
    instrument: flute
    title: "Tuning with the headjoint"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: flute/tuning-with-the-headjoint.mp4
    thumbPath: flute/tuning-with-the-headjoint.jpg
    description: "Pulling the headjoint out lowers the pitch and pushing it in raises it. Most flutes play in tune with it drawn out a few millimetres. A cold flute is flat, so warm up before you judge, and leave the crown at the top alone."
    practiceSteps:
      - "Play for two minutes to warm the tube."
      - "Hold A with your normal sound and see whether it is sharp or flat."
      - "Twist the headjoint in or out by about a millimetre and test again."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 8
      dynamic: mf
  - id: flute-slurring-the-b-flat-major-scale
    instrument: flute
    title: "Slurring the B♭ major scale"
    level: beginner
    category: technique
    order: 14
    videoPath: flute/slurring-the-b-flat-major-scale.mp4
    thumbPath: flute/slurring-the-b-flat-major-scale.jpg
    description: "Under a slur you tongue only the first note and let the fingers do the rest. That reveals any finger that arrives late, especially between C and D. This scale climbs to the B♭ above the staff, so speed up the air gradually from F."
    practiceSteps:
      - "Find upper A and B♭ with the same fingerings as the octave below."
      - "Slur the scale in pairs of notes."
      - "Slur all the way up, breathe, and slur back down."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: flute-amazing-grace-in-three-time
    instrument: flute
    title: "Amazing Grace in three time"
    level: beginner
    category: repertoire
    order: 15
    videoPath: flute/amazing-grace-in-three-time.mp4
    thumbPath: flute/amazing-grace-in-three-time.jpg
    description: "This hymn has three beats in a bar and begins on the last of them. Start on low F and rise to B♭, leaning on the B♭ because it falls on beat one. The tune's highest note is the upper F, and it needs some air saved for it."
    practiceSteps:
      - 'Count "one, two", breathing on two, and enter on three.'
      - "Mark a breath at the end of each line of words."
      - "Play a verse, slurring notes that share a syllable."
  - id: flute-loud-and-soft-with-flexible-lips
    instrument: flute
    title: "Loud and soft with flexible lips"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: flute/loud-and-soft-with-flexible-lips.mp4
    thumbPath: flute/loud-and-soft-with-flexible-lips.jpg
    description: "A flute tends to go sharp when you play loudly and flat when you play softly. For forte, relax the opening and aim slightly lower. For piano, make it smaller and lift the airstream, keeping the air quick."
    practiceSteps:
      - "Play D at a medium volume and remember its pitch."
      - "Play it loudly, aiming the air down until the pitch matches."
      - "Play it softly, bringing your lips forward to hold the pitch up."
    exercise:
      kind: longTone
      note: "D5"
      durationSec: 8
      dynamic: p
  - id: flute-f-sharp-and-the-g-major-scale
    instrument: flute
    title: "F♯ and the G major scale"
    level: beginner
    category: technique
    order: 17
    videoPath: flute/f-sharp-and-the-g-major-scale.mp4
    thumbPath: flute/f-sharp-and-the-g-major-scale.jpg
    description: "F♯ is the G fingering plus your right ring finger, with the little finger on its key as usual. The middle finger gives a similar note, but it is duller and flatter. From E to F♯, two fingers lift as the ring finger lands."
    practiceSteps:
      - "Alternate G and F♯, moving only your right ring finger."
      - "Slur E, F♯, G slowly in both octaves."
      - "Play G major, remembering B natural as well as F♯."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: flute-brahmss-lullaby-played-softly
    instrument: flute
    title: "Brahms's Lullaby, played softly"
    level: beginner
    category: repertoire
    order: 18
    videoPath: flute/brahmss-lullaby-played-softly.mp4
    thumbPath: flute/brahmss-lullaby-played-softly.jpg
    description: "Begin on B and this lullaby sits in G major, opening B, B, D. Its leap from low G to upper G should sound as gentle as the steps around it. Let your lips make the octave so the volume can stay low."
    practiceSteps:
      - "Play low G to upper G quietly five times."
      - 'Tongue the opening with a soft "doo".'
      - "Play the tune through, lifting the air as each phrase fades."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 6
      dynamic: p
  - id: flute-clearing-a-breathy-tone
    instrument: flute
    title: "Clearing a breathy tone"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: flute/clearing-a-breathy-tone.mp4
    thumbPath: flute/clearing-a-breathy-tone.jpg
    description: "Hiss is air that misses the blowing edge. The usual causes are an opening that is too wide, a lip plate that has drifted sideways, or a flute rolled too far out. Change one thing at a time and let your ear choose."
    practiceSteps:
      - "Hold B and slide the lip plate a tiny way left and right to find the clearest spot."
      - "Narrow the opening between your lips without stretching them."
      - "Carry your best sound down through A, G and F."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 8
      dynamic: mf
  - id: flute-light-staccato-in-eighth-notes
    instrument: flute
    title: "Light staccato in eighth notes"
    level: beginner
    category: technique
    order: 20
    videoPath: flute/light-staccato-in-eighth-notes.mp4
    thumbPath: flute/light-staccato-in-eighth-notes.jpg
    description: 'Staccato notes are short, but each still needs a proper tone. Start with the tongue and leave the end open, saying "tu" and never "tut". Keep your breath ready between notes so that each one speaks at once.'
    practiceSteps:
      - "Play eight short Gs, listening for a small ring after each."
      - "Play every note of F major twice in staccato eighth notes."
      - "Play the scale with one eighth note on each step, matching tongue and fingers."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: eighth
  - id: flute-petzolds-minuet-in-g
    instrument: flute
    title: "Petzold's Minuet in G"
    level: beginner
    category: repertoire
    order: 21
    videoPath: flute/petzolds-minuet-in-g.mp4
    thumbPath: flute/petzolds-minuet-in-g.jpg
    description: "This minuet from Anna Magdalena Bach's notebook opens on D, drops to G and runs back up. Slur the eighth notes and lift the quarter notes, as though dancers were stepping to them. The third bar brings together C to D and E to F♯, your two busiest changes."
    practiceSteps:
      - "Loop C, D, E, F♯, G slowly until it is even."
      - "Play the first eight bars with a gentle weight on each first beat."
      - "Perform the first sixteen bars without stopping for slips."
  - id: flute-harmonics-from-low-c
    instrument: flute
    title: "Harmonics from low C"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: flute/harmonics-from-low-c.mp4
    thumbPath: flute/harmonics-from-low-c.jpg
    description: "One low fingering holds a whole series of notes, chosen by air speed and direction. For low C, finger low D with all six fingers and the thumb down, and press the C roller with your right little finger. Overblowing it gives the C above, then G, then the next C."
    practiceSteps:
      - "Sound low C gently, then move your lips forward to find the octave."
      - "Climb to G and the C above the staff without moving a finger."
      - "Switch from the harmonic G to the normal fingering, keeping the same lips."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 10
      dynamic: mf
  - id: flute-when-to-use-thumb-b-flat
    instrument: flute
    title: "When to use thumb B♭"
    level: intermediate
    category: technique
    order: 2
    videoPath: flute/when-to-use-thumb-b-flat.mp4
    thumbPath: flute/when-to-use-thumb-b-flat.jpg
    description: "Sliding your left thumb onto the B♭ lever turns the B fingering into B♭ and frees your right hand. It suits flat keys, where you can leave it there for whole passages. Move off it before any B natural, and before third-octave F♯."
    practiceSteps:
      - "Slur G to B♭ with the two-index fingering, then with the thumb."
      - "Play F major with your thumb on the lever."
      - "Mark a band part with places to move the thumb, such as rests and Cs."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 80
      noteValue: eighth
  - id: flute-greensleeves-in-long-phrases
    instrument: flute
    title: "Greensleeves in long phrases"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: flute/greensleeves-in-long-phrases.mp4
    thumbPath: flute/greensleeves-in-long-phrases.jpg
    description: "Starting on A puts this English tune in A minor, with a lilting six-eight pulse. Its cadences use G♯, which is the G fingering plus your left little finger. Let the short note in each dotted figure lead onward without a bump."
    practiceSteps:
      - "Slur A, G♯, F♯, G♯, A with your left little finger hovering over its key."
      - "Speak the rhythm while swaying two beats to the bar."
      - "Play the tune with a breath every four bars."
  - id: flute-taming-the-open-c-sharp
    instrument: flute
    title: "Taming the open C♯"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: flute/taming-the-open-c-sharp.mp4
    thumbPath: flute/taming-the-open-c-sharp.jpg
    description: "Third-space C♯ has only the right little finger down, and on most flutes it is sharp and pale. Aim the air lower and make more room inside your mouth. Adjust as you arrive, because moving the headjoint for this note would spoil the others."
    practiceSteps:
      - "Finger low D, add the C♯ key with your right little finger and overblow the octave as a guide."
      - "Change to open C♯ and match the pitch and colour."
      - "Slur D, C♯, D, keeping the three notes equally rich."
    exercise:
      kind: longTone
      note: "C#5"
      durationSec: 10
      dynamic: mf
  - id: flute-third-octave-d-e-flat-e-and-f
    instrument: flute
    title: "Third-octave D, E♭, E and F"
    level: intermediate
    category: technique
    order: 5
    videoPath: flute/third-octave-d-e-flat-e-and-f.mp4
    thumbPath: flute/third-octave-d-e-flat-e-and-f.jpg
    description: "Above high C♯ the fingerings change, opening vents that help each note speak. High D is the left thumb, middle and ring fingers with the E♭ key, and high E♭ has every finger down, including the G♯ and E♭ keys. For high E and F, start from the octave below and lift the left ring finger for E or the left middle finger for F."
    practiceSteps:
      - "Finger the four notes silently, naming each one."
      - "Slur up from the C above the staff, adding one new note at a time."
      - "Play D major over two octaves with fast air and loose shoulders."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: quarter
  - id: flute-griegs-morning-mood
    instrument: flute
    title: "Grieg's Morning Mood"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: flute/griegs-morning-mood.mp4
    thumbPath: flute/griegs-morning-mood.jpg
    description: "The flute opens this movement of Peer Gynt in E major, drifting down B, G♯, F♯, E and back. It should feel like one calm line with two slow beats in a bar. The grace notes are light decorations and must not delay the pulse."
    practiceSteps:
      - "Play E major slowly, checking the G♯, C♯ and D♯."
      - "Learn the opening four bars without the grace notes."
      - "Add the grace notes and play softly without letting the pitch sag."
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: flute-a-full-low-register
    instrument: flute
    title: "A full low register"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: flute/a-full-low-register.mp4
    thumbPath: flute/a-full-low-register.jpg
    description: "Low notes gain strength from focus, since extra force only cracks them. Keep the lip corners down and direct a flat ribbon of air into the hole with your upper lip. If a note will not speak at all, check for a finger that is not sealing."
    practiceSteps:
      - "Slur down by semitones from G, repeating any pair that loses its ring."
      - "Slide your little finger between low C♯ and C without moving your wrist."
      - "Start low D from silence and hold it with a firm centre."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 10
      dynamic: f
  - id: flute-double-tonguing-too-koo
    instrument: flute
    title: "Double tonguing: too-koo"
    level: intermediate
    category: technique
    order: 8
    videoPath: flute/double-tonguing-too-koo.mp4
    thumbPath: flute/double-tonguing-too-koo.jpg
    description: 'Double tonguing alternates the tip of the tongue with a "koo" made further back. The "koo" starts out weaker, so give it most of the practice. Keep it as far forward in the mouth as you can, with continuous air behind it.'
    practiceSteps:
      - 'Play eight slow Bs using only "koo".'
      - 'Alternate "too-koo" until you cannot hear which is which.'
      - "Double tongue G major, first twice on each note and then once."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 100
      noteValue: eighth
  - id: flute-gossecs-tambourin
    instrument: flute
    title: "Gossec's Tambourin"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: flute/gossecs-tambourin.mp4
    thumbPath: flute/gossecs-tambourin.jpg
    description: "This lively dance imitates a pipe played over a steady drum. It needs crisp tonguing and running notes that never rush ahead of that drum. Learn the runs slurred first, so that you know the fingers are even before the tongue joins in."
    practiceSteps:
      - "Slur the first eight bars at half speed."
      - "Add the printed articulation, double tonguing the quickest notes."
      - "Raise the metronome by four after every three clean attempts."
  - id: flute-beginning-vibrato
    instrument: flute
    title: "Beginning vibrato"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: flute/beginning-vibrato.mp4
    thumbPath: flute/beginning-vibrato.jpg
    description: 'Flute vibrato is a regular pulse in the airstream around a steady note. Learn it slowly with a silent "ha, ha, ha", joining the pulses so the sound never stops. Your jaw and the flute itself stay still.'
    practiceSteps:
      - "Hold a completely straight G for eight beats."
      - "At 60 beats a minute, add two pulses to each beat, then three, then four."
      - "Alternate straight and pulsed notes, keeping the same centre of pitch."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 12
      dynamic: mf
  - id: flute-chromatic-fingers-close-to-the-keys
    instrument: flute
    title: "Chromatic fingers, close to the keys"
    level: intermediate
    category: technique
    order: 11
    videoPath: flute/chromatic-fingers-close-to-the-keys.mp4
    thumbPath: flute/chromatic-fingers-close-to-the-keys.jpg
    description: "A chromatic scale shows up every finger that lifts too far. Keep the fingertips just above the keys and use the two-index B♭, so your thumb never has to slide. Watch the left index finger, which is down for low D and E♭ but up for both in the middle octave."
    practiceSteps:
      - "Loop the semitones from B up to middle E in front of a mirror."
      - "Play groups of five notes, starting each where the last one ended."
      - "Join two octaves from low D, listening for bumps."
    exercise:
      kind: scale
      key: "D"
      mode: chromatic
      octaves: 2
      tempo: 66
      noteValue: eighth
  - id: flute-glucks-dance-of-the-blessed-spirits
    instrument: flute
    title: "Gluck's Dance of the Blessed Spirits"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: flute/glucks-dance-of-the-blessed-spirits.mp4
    thumbPath: flute/glucks-dance-of-the-blessed-spirits.jpg
    description: "The opening minuet of this scene from Orfeo is in F major and asks for complete calm. Where a leaning note clashes with the harmony, give it warmth and then relax into its resolution. A narrow vibrato is enough to keep the long notes alive."
    practiceSteps:
      - "Play the first eight bars with no vibrato, shaping them with air alone."
      - "Circle the leaning notes and soften the note after each."
      - "Add vibrato that carries on across the slurs."
  - id: flute-tapering-a-note-in-tune
    instrument: flute
    title: "Tapering a note in tune"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: flute/tapering-a-note-in-tune.mp4
    thumbPath: flute/tapering-a-note-in-tune.jpg
    description: "As a note fades, slower air lets it drop in pitch or fall to the lower octave. Gradually close the lip opening and raise the airstream as you use less air. Keep supporting until after the sound has gone."
    practiceSteps:
      - "Fade the upper A from forte to piano over four beats."
      - "Stretch the fade to eight beats while watching the pitch."
      - "Hold the soft ending on its own until it feels secure."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 10
      dynamic: p
  - id: flute-trills-and-the-two-trill-keys
    instrument: flute
    title: "Trills and the two trill keys"
    level: intermediate
    category: technique
    order: 14
    videoPath: flute/trills-and-the-two-trill-keys.mp4
    thumbPath: flute/trills-and-the-two-trill-keys.jpg
    description: "The two small keys between your right-hand fingers make trills possible across the register change. To trill from third-space C to D, hold C and tap the first trill key with your right middle finger. An even trill at a moderate speed sounds more brilliant than a fast, lumpy one."
    practiceSteps:
      - "Trill G to A in measured groups of four notes to a beat."
      - "Do the same from C to D with the trill key."
      - "Finish each trill on its main note, exactly on a beat."
  - id: flute-faures-sicilienne
    instrument: flute
    title: "Fauré's Sicilienne"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: flute/faures-sicilienne.mp4
    thumbPath: flute/faures-sicilienne.jpg
    description: "This G minor melody from Pelléas et Mélisande rises through a broken chord and floats down in dotted rhythms. The highest note should bloom without sticking out. Keep the six-eight rocking gently, and taper the phrase endings."
    practiceSteps:
      - "Slur G minor broken chords with your thumb on the B♭ lever."
      - "Clap the dotted figure while counting all six eighth notes."
      - "Play the first phrase softly, checking the pitch of its last note."
    exercise:
      kind: scale
      key: "G"
      mode: naturalMinor
      octaves: 1
      tempo: 66
      noteValue: eighth
  - id: flute-bringing-high-notes-down-to-pitch
    instrument: flute
    title: "Bringing high notes down to pitch"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: flute/bringing-high-notes-down-to-pitch.mp4
    thumbPath: flute/bringing-high-notes-down-to-pitch.jpg
    description: "The third octave tends to be sharp, and tight lips push it higher still. Keep the air fast, but leave space between your back teeth and aim slightly lower. The octave below is your best reference."
    practiceSteps:
      - "Play middle E, then high E, and listen for an octave that is too wide."
      - "Lower the high note with your airstream, without rolling the flute."
      - "Repeat on D and F, resting between pairs."
    exercise:
      kind: longTone
      note: "E6"
      durationSec: 8
      dynamic: mf
  - id: flute-high-f-sharp-and-g-in-scales
    instrument: flute
    title: "High F♯ and G in scales"
    level: intermediate
    category: technique
    order: 17
    videoPath: flute/high-f-sharp-and-g-in-scales.mp4
    thumbPath: flute/high-f-sharp-and-g-in-scales.jpg
    description: "High F♯ is the F♯ below with the left middle finger lifted, and it needs your thumb off the B♭ lever. High G is three left-hand fingers and the E♭ key, with no thumb. These fingers move in opposite directions, so practise very small groups."
    practiceSteps:
      - "Alternate high E and F♯ slowly, then F♯ and G."
      - "Play from high D up to G and back in dotted rhythms."
      - "Play G major over two octaves, arriving at the top without an accent."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 2
      tempo: 72
      noteValue: eighth
  - id: flute-bizets-minuet-from-larlesienne
    instrument: flute
    title: "Bizet's Minuet from L'Arlésienne"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: flute/bizets-minuet-from-larlesienne.mp4
    thumbPath: flute/bizets-minuet-from-larlesienne.jpg
    description: "This E♭ major solo from the second suite floats over a harp. Its broken chords reach into the third octave while the mood stays quiet. Support the note before each rise so that the upper one needs no push."
    practiceSteps:
      - "Slur the E♭ major arpeggio over two octaves."
      - "Practise each high note of the opening with just the note before it, using a chart for any above high G."
      - "Play the first eight bars with your breaths marked in pencil."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 2
      tempo: 72
      noteValue: eighth
  - id: flute-mixing-slurs-and-tongued-notes
    instrument: flute
    title: "Mixing slurs and tongued notes"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: flute/mixing-slurs-and-tongued-notes.mp4
    thumbPath: flute/mixing-slurs-and-tongued-notes.jpg
    description: "Classical runs often slur two notes and tongue the next two. The usual fault is to hurry the slurred pair and clip its second note. Keep all four the same distance apart, whatever the tongue is doing."
    practiceSteps:
      - "Play C major fully slurred to hear an even model."
      - "Repeat it as two slurred and two tongued."
      - "Try three slurred and one tongued at the same tempo."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 2
      tempo: 80
      noteValue: eighth
  - id: flute-arpeggios-without-stray-notes
    instrument: flute
    title: "Arpeggios without stray notes"
    level: intermediate
    category: technique
    order: 20
    videoPath: flute/arpeggios-without-stray-notes.mp4
    thumbPath: flute/arpeggios-without-stray-notes.jpg
    description: "Broken chords move several fingers at once, and a late one adds a blip between notes. Lifting fingers are usually slower than falling ones. Think about the fingers that rise, and keep the flute balanced so that none of them has to hold it."
    practiceSteps:
      - "Slur D to F♯ in the middle octave until the change is silent."
      - "Play the D major arpeggio over two octaves, pausing on each note to picture the next."
      - "Remove the pauses, then do the same in G major."
  - id: flute-siciliano-from-bachs-e-flat-sonata
    instrument: flute
    title: "Siciliano from Bach's E♭ Sonata"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: flute/siciliano-from-bachs-e-flat-sonata.mp4
    thumbPath: flute/siciliano-from-bachs-e-flat-sonata.jpg
    description: "This G minor movement, from a sonata traditionally credited to Bach, sings over a rippling keyboard part. Its dotted figure should sway without snapping. Thinking of the keyboard's steady sixteenth notes keeps your long notes their true length."
    practiceSteps:
      - "Tap sixteenth notes while you sing the first phrase."
      - "Play it slowly, easing off at the end of each slur."
      - "Practise the widest intervals alone, then put them back into the line."
  - id: flute-tone-colours-from-hollow-to-bright
    instrument: flute
    title: "Tone colours from hollow to bright"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: flute/tone-colours-from-hollow-to-bright.mp4
    thumbPath: flute/tone-colours-from-hollow-to-bright.jpg
    description: "A flute note with few overtones sounds hollow, and one with many sounds bright and reedy. A broader, gentler stream gives the first, while a compact stream aimed deeper gives the second. The skill lies in changing colour without changing pitch or volume."
    practiceSteps:
      - 'Play low G with an open "oh" and as little edge as possible.'
      - "Focus the air until the same note has a reedy core."
      - "Travel between the two colours on one breath, checking the pitch."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 16
      dynamic: mp
  - id: flute-triple-tonguing-in-compound-time
    instrument: flute
    title: "Triple tonguing in compound time"
    level: advanced
    category: technique
    order: 2
    videoPath: flute/triple-tonguing-in-compound-time.mp4
    thumbPath: flute/triple-tonguing-in-compound-time.jpg
    description: 'Fast triplets can be tongued "too-koo-too, too-koo-too" or by alternating syllables straight through. The first keeps the beat clear but puts two tip strokes together. The second is often quicker, provided you can accent a "koo".'
    practiceSteps:
      - "Speak both patterns against a metronome."
      - "Play a triplet on every note of D major with each pattern."
      - "Tongue a running scale in triplets, using the pattern that stays more even."
  - id: flute-bachs-badinerie
    instrument: flute
    title: "Bach's Badinerie"
    level: advanced
    category: repertoire
    order: 3
    videoPath: flute/bachs-badinerie.mp4
    thumbPath: flute/bachs-badinerie.jpg
    description: "The finale of the Orchestral Suite No. 2 tumbles down a B minor chord from an upbeat. Its wit comes from light eighth notes and exactly placed pairs of sixteenths. Choose a tempo at which the low notes speak as clearly as the high ones."
    practiceSteps:
      - "Slur the opening figure to secure the fingers."
      - "Double tongue it slowly, keeping weight off the upbeat."
      - "Play the first section with its repeat, using the same breaths both times."
  - id: flute-whistle-tones-for-a-steady-aim
    instrument: flute
    title: "Whistle tones for a steady aim"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: flute/whistle-tones-for-a-steady-aim.mp4
    thumbPath: flute/whistle-tones-for-a-steady-aim.jpg
    description: "Whistle tones are tiny, high sounds made by barely blowing across the edge. They flicker at the slightest change of air, which makes them a sensitive test of control. A few minutes can loosen lips that have become tight from loud playing."
    practiceSteps:
      - "Finger high G and blow so slowly that only a faint whistle sounds."
      - "Hold one whistle pitch steady for five seconds."
      - "Play a normal soft high G with the same relaxed lips."
    exercise:
      kind: longTone
      note: "G6"
      durationSec: 10
      dynamic: p
  - id: flute-slurring-wide-intervals
    instrument: flute
    title: "Slurring wide intervals"
    level: advanced
    category: technique
    order: 5
    videoPath: flute/slurring-wide-intervals.mp4
    thumbPath: flute/slurring-wide-intervals.jpg
    description: "A wide slur succeeds during the note before it. Build the air speed on the lower note, then let a small forward lip movement release the upper one. Going down, keep the support and relax the opening so that the low note does not arrive late."
    practiceSteps:
      - "Slur from low G to each note of its scale in turn, up to two octaves."
      - "Repeat any leap that bumps, with a crescendo on the lower note."
      - "Reverse the exercise, falling from high G."
  - id: flute-mozarts-andante-in-c-k-315
    instrument: flute
    title: "Mozart's Andante in C, K. 315"
    level: advanced
    category: repertoire
    order: 6
    videoPath: flute/mozarts-andante-in-c-k-315.mp4
    thumbPath: flute/mozarts-andante-in-c-k-315.jpg
    description: "This movement for flute and orchestra is an aria without words. The small notes belong to the melody and need time to sing. Keep the vibrato modest and let each cadence trill resolve in tempo."
    practiceSteps:
      - "Sing the opening phrase to find its most important note."
      - "Play it without ornaments, then restore them over the same pulse."
      - "Practise each cadence trill with its ending as one gesture."
  - id: flute-pianissimo-in-the-third-octave
    instrument: flute
    title: "Pianissimo in the third octave"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: flute/pianissimo-in-the-third-octave.mp4
    thumbPath: flute/pianissimo-in-the-third-octave.jpg
    description: "A quiet high note needs very fast air through a very small opening. Form that opening with the soft inner part of the lips, leaving the corners free. Set the support before the tongue releases, so that the note needs no kick."
    practiceSteps:
      - "Fade high E from mezzo forte and remember how your lips end up."
      - 'Restart it from that position with a tiny "poo".'
      - "Repeat with a light tongue, working up by semitones to G."
    exercise:
      kind: longTone
      note: "E6"
      durationSec: 12
      dynamic: pp
  - id: flute-climbing-to-top-c
    instrument: flute
    title: "Climbing to top C"
    level: advanced
    category: technique
    order: 8
    videoPath: flute/climbing-to-top-c.mp4
    thumbPath: flute/climbing-to-top-c.jpg
    description: "The notes from high G♯ to top C need secure fingerings and quick, compact air. Top B♭ and B use trill keys, and top C is played with the left thumb off. Work in short spells, and wear musicians' earplugs if the room is small."
    practiceSteps:
      - "Learn G♯ to C from a fingering chart, moving silently between neighbours."
      - "Slur up from high G, adding one semitone only when the last speaks easily."
      - "Hold top C briefly, then relax with a few low notes."
    exercise:
      kind: longTone
      note: "C7"
      durationSec: 4
      dynamic: f
  - id: flute-chaminades-concertino
    instrument: flute
    title: "Chaminade's Concertino"
    level: advanced
    category: repertoire
    order: 9
    videoPath: flute/chaminades-concertino.mp4
    thumbPath: flute/chaminades-concertino.jpg
    description: "The Concertino begins with a broad D major theme that mixes even eighth notes with triplets. Keep those rhythms distinct inside a generous legato. The later runs are mostly scales and arpeggios, so naming them is half of learning them."
    practiceSteps:
      - "Clap the theme's changes between twos and threes against a beat."
      - "Play the opening with a full tone on every C♯."
      - "Label the pattern in one fast passage and practise it a beat at a time."
  - id: flute-vibrato-that-follows-the-phrase
    instrument: flute
    title: "Vibrato that follows the phrase"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: flute/vibrato-that-follows-the-phrase.mp4
    thumbPath: flute/vibrato-that-follows-the-phrase.jpg
    description: "Speed and width are separate controls in vibrato. Low, calm music often suits a slower wave, while a high climax can take a quicker one. Listen for vibrato that stops just before each note change, because it breaks the line."
    practiceSteps:
      - "Play four, five and six pulses to a beat at 60 beats a minute."
      - "Keep five pulses going while you make them wider and then narrower."
      - "Slur a slow scale with an unbroken wave across every change."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 16
      dynamic: mf
  - id: flute-flutter-tonguing
    instrument: flute
    title: "Flutter tonguing"
    level: advanced
    category: technique
    order: 11
    videoPath: flute/flutter-tonguing.mp4
    thumbPath: flute/flutter-tonguing.jpg
    description: 'Flutter tonguing adds a rolled "r" to a normal note. If the tip of your tongue will not roll, a light gargling "r" at the back works too, and is often easier low down. Either way, the lips must keep their focus while plenty of air goes through.'
    practiceSteps:
      - 'Sustain a rolled or gargled "r" without the flute.'
      - "Add it to upper G, switching it on and off in one breath."
      - "Flutter a chromatic octave downwards, stopping if your throat feels tired."
  - id: flute-debussys-syrinx
    instrument: flute
    title: "Debussy's Syrinx"
    level: advanced
    category: repertoire
    order: 12
    videoPath: flute/debussys-syrinx.mp4
    thumbPath: flute/debussys-syrinx.jpg
    description: "Written in 1913 for flute alone, Syrinx starts on the B♭ above the staff and curls downwards. It sounds improvised, yet its rhythms are written precisely. Learn them strictly first, and treat the silences as part of the line."
    practiceSteps:
      - "Play the first two bars with a metronome, subdividing each beat."
      - "Choose a different colour for each return of the opening idea."
      - "Practise the final descent, keeping the low D♭ in tune as it fades."
    exercise:
      kind: longTone
      note: "Db4"
      durationSec: 14
      dynamic: pp
  - id: flute-tuning-chords-in-a-flute-section
    instrument: flute
    title: "Tuning chords in a flute section"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: flute/tuning-chords-in-a-flute-section.mp4
    thumbPath: flute/tuning-chords-in-a-flute-section.jpg
    description: "A held chord settles when its major third is about 14 cents lower than a tuner suggests. A minor third wants to be about 16 cents higher, and the fifth barely moves. Two flutes playing high also create a faint lower tone that helps you hear when the interval locks."
    practiceSteps:
      - "Hold upper G dead in tune and without vibrato."
      - "Have a partner or a drone hold G while you lower the B above it until the beating stops."
      - "Change to B♭ and raise it until that interval settles too."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 16
      dynamic: mp
  - id: flute-even-fingers-in-remote-keys
    instrument: flute
    title: "Even fingers in remote keys"
    level: advanced
    category: technique
    order: 14
    videoPath: flute/even-fingers-in-remote-keys.mp4
    thumbPath: flute/even-fingers-in-remote-keys.jpg
    description: "In keys with many sharps, the weaker ring and little fingers do much of the work. The side lever above your right index finger offers another A♯: finger B and press the lever. It can be set down early during F♯ or G♯, which saves a change."
    practiceSteps:
      - "Slur F♯, G♯, A♯, B using the lever."
      - "Play F♯ major in long-short pairs, then short-long pairs."
      - "Play two even octaves, keeping your thumb off the B♭ lever."
    exercise:
      kind: scale
      key: "F#"
      mode: major
      octaves: 2
      tempo: 96
      noteValue: eighth
  - id: flute-allemande-from-bachs-partita
    instrument: flute
    title: "Allemande from Bach's Partita"
    level: advanced
    category: repertoire
    order: 15
    videoPath: flute/allemande-from-bachs-partita.mp4
    thumbPath: flute/allemande-from-bachs-partita.jpg
    description: "The first movement of the A minor Partita is a stream of sixteenth notes that implies both a tune and a bass. Bringing out the lowest notes lets a listener follow the harmony. Breathe where one harmonic idea ends, which is often just after the first note of a beat."
    practiceSteps:
      - "Play only the bass notes of the first eight bars."
      - "Restore the other notes, giving the bass a little extra length."
      - "Mark your breaths and rehearse each one in tempo."
  - id: flute-singing-while-you-play
    instrument: flute
    title: "Singing while you play"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: flute/singing-while-you-play.mp4
    thumbPath: flute/singing-while-you-play.jpg
    description: "Singing a pitch as you blow makes the flute buzz, an effect many modern scores ask for. It also shows whether your throat is free, since a tight one stops the voice. Sing gently in whichever octave is comfortable."
    practiceSteps:
      - 'Sing a quiet "oo" while blowing air on your hand.'
      - "Play low A and sing the same note for a few seconds."
      - "Drop the voice and hold the A, keeping the open feeling."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 14
      dynamic: mf
  - id: flute-harmonic-fingerings-for-fast-runs
    instrument: flute
    title: "Harmonic fingerings for fast runs"
    level: advanced
    category: technique
    order: 17
    videoPath: flute/harmonic-fingerings-for-fast-runs.mp4
    thumbPath: flute/harmonic-fingerings-for-fast-runs.jpg
    description: "When a third-octave run is too quick for its cross-fingerings, you can overblow the notes a twelfth below. Low G, A and B then give high D, E and F♯. The sound is more veiled and often flatter, so save it for passing notes."
    practiceSteps:
      - "Overblow low G, A and B until the three high notes speak reliably."
      - "Play a quick run both ways and compare recordings."
      - "Use harmonics in the middle of the run and a true fingering on its last note."
  - id: flute-mozarts-concerto-in-g-k-313
    instrument: flute
    title: "Mozart's Concerto in G, K. 313"
    level: advanced
    category: repertoire
    order: 18
    videoPath: flute/mozarts-concerto-in-g-k-313.mp4
    thumbPath: flute/mozarts-concerto-in-g-k-313.jpg
    description: "The first entry of this concerto sets a proud dotted rhythm against graceful falling lines. Marked Allegro maestoso, it needs poise more than speed. Tongue the dotted figures clearly and give the low notes of the leaps their full tone."
    practiceSteps:
      - "Play the opening while subdividing in sixteenth notes."
      - "Choose slurs for the runs and pencil them in consistently."
      - "Record the first solo and check that it ends at the tempo it began."
  - id: flute-stretching-one-breath-further
    instrument: flute
    title: "Stretching one breath further"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: flute/stretching-one-breath-further.mp4
    thumbPath: flute/stretching-one-breath-further.jpg
    description: "Most air is lost in the first second of a long phrase. Begin with a compact sound and let your ribs stay wide for as long as is comfortable. Build the length over weeks, and stop to breathe normally if you feel dizzy."
    practiceSteps:
      - "Time a comfortable soft C♯ from an unhurried breath."
      - "Repeat with a smaller lip opening at the start and compare the times."
      - "Rest, then add two seconds while keeping the pitch steady."
    exercise:
      kind: longTone
      note: "C#5"
      durationSec: 20
      dynamic: p
  - id: flute-fast-tonguing-with-quick-breaths
    instrument: flute
    title: "Fast tonguing with quick breaths"
    level: advanced
    category: technique
    order: 20
    videoPath: flute/fast-tonguing-with-quick-breaths.mp4
    thumbPath: flute/fast-tonguing-with-quick-breaths.jpg
    description: 'In a long tongued passage, the tongue tires when it works harder than the air. A softer "doo-goo" keeps the strokes small. Take sips of air at planned places by shortening the note before, so that the next beat still lands on time.'
    practiceSteps:
      - "Double tongue one note for four bars, as lightly as you can."
      - "Tongue a two-octave scale repeatedly, breathing only after the lowest note."
      - "Record it and check that no breath delays the beat."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 2
      tempo: 144
      noteValue: eighth
  - id: flute-debussys-afternoon-of-a-faun
    instrument: flute
    title: "Debussy's Afternoon of a Faun"
    level: advanced
    category: repertoire
    order: 21
    videoPath: flute/debussys-afternoon-of-a-faun.mp4
    thumbPath: flute/debussys-afternoon-of-a-faun.jpg
    description: "The Prélude opens with the flute alone, sliding from third-space C♯ down to G and back. That pale, sharp-leaning C♯ sets both the colour and the pitch for the orchestra. Many players take the four bars in one breath, but a discreet extra breath is better than a starved ending."
    practiceSteps:
      - "Start the C♯ softly five times, in tune from its first instant."
      - "Slur the chromatic descent and return while counting eighth notes."
      - "Record the solo with and without an extra breath, and keep the more convincing version."
    exercise:
      kind: longTone
      note: "C#5"
      durationSec: 12
      dynamic: p
