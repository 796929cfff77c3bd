# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: trumpet-your-first-buzz
    instrument: trumpet
    title: "Your first buzz"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: trumpet/your-first-buzz.mp4
    thumbPath: trumpet/your-first-buzz.jpg
    description: "A trumpet sounds when moving air sets your lips vibrating. Close your lips as if humming, keep the corners firm and leave the middle soft. Rest the mouthpiece near the centre of your lips, with just enough contact to stop air leaking."
    practiceSteps:
      - 'Say "mmm", then blow through that shape without puffing your cheeks.'
      - "Buzz on the mouthpiece alone for three seconds, five times, resting in between."
      - "Fit the mouthpiece with a gentle twist, never a tap, and play any comfortable note with no valves down."
  - id: trumpet-holding-the-trumpet-and-finding-c
    instrument: trumpet
    title: "Holding the trumpet and finding C"
    level: beginner
    category: technique
    order: 2
    videoPath: trumpet/holding-the-trumpet-and-finding-c.mp4
    thumbPath: trumpet/holding-the-trumpet-and-finding-c.jpg
    description: 'Your left hand wraps around the valve casings and carries the weight, leaving three curved right fingers on the buttons. Valve 1 is nearest your mouth, and "open" means no valves down. The lowest easy open note is low C, called C4 here, and faster air gives the G above it.'
    practiceSteps:
      - "Sit tall and bring the trumpet to your lips without moving your head forward."
      - "Rest your right little finger on top of its hook so the other fingers can move freely."
      - "Listen to low C, then match it, relaxing into a slower stream of air if G comes out."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 4
      dynamic: mf
  - id: trumpet-hot-cross-buns-on-e-d-and-c
    instrument: trumpet
    title: "Hot Cross Buns on E, D and C"
    level: beginner
    category: repertoire
    order: 3
    videoPath: trumpet/hot-cross-buns-on-e-d-and-c.mp4
    thumbPath: trumpet/hot-cross-buns-on-e-d-and-c.jpg
    description: "This old street cry needs three notes: E with valves 1 and 2, D with 1 and 3, and open C. It opens with E, D, C played twice, with the C lasting longest. Press each valve all the way down, because a half-pressed valve chokes the sound."
    practiceSteps:
      - "Sing the tune while you press the valves."
      - "Swap slowly between E and D, keeping valve 1 down."
      - "Play the whole tune, keeping the four quick Cs and four quick Ds even."
  - id: trumpet-a-full-breath-for-a-steady-note
    instrument: trumpet
    title: "A full breath for a steady note"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: trumpet/a-full-breath-for-a-steady-note.mp4
    thumbPath: trumpet/a-full-breath-for-a-steady-note.jpg
    description: 'The buzz only lasts as long as the air keeps moving. Breathe in through the corners of your mouth with a quiet "oh", letting your waist and ribs widen. Turn the air straight round into the note, and sit and rest if you ever feel light-headed.'
    practiceSteps:
      - "Breathe in for two slow counts and blow out for four without the trumpet."
      - "Hold E for six seconds, listening for a sound with no bumps."
      - "Rest for as long as you played, then do the same on D and C."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 6
      dynamic: mf
  - id: trumpet-tonguing-your-way-up-to-g
    instrument: trumpet
    title: "Tonguing your way up to G"
    level: beginner
    category: technique
    order: 5
    videoPath: trumpet/tonguing-your-way-up-to-g.mp4
    thumbPath: trumpet/tonguing-your-way-up-to-g.jpg
    description: 'Start each note by saying "too", with your tongue tip just behind your top teeth. The tongue releases the air, which keeps flowing from one note to the next. Add two new notes as you try it: F with valve 1, and open G.'
    practiceSteps:
      - 'Blow "too, too, too, too" at your hand in one unbroken stream.'
      - "Play four tongued quarter notes each on C, D, E, F and G."
      - "Hold G, checking that it does not drop to the C that shares its fingering."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 6
      dynamic: mf
  - id: trumpet-beethovens-ode-to-joy
    instrument: trumpet
    title: "Beethoven's Ode to Joy"
    level: beginner
    category: repertoire
    order: 6
    videoPath: trumpet/beethovens-ode-to-joy.mp4
    thumbPath: trumpet/beethovens-ode-to-joy.jpg
    description: "The tune from Beethoven's Ninth Symphony moves mostly by step, beginning E, E, F, G, G, F, E, D. Its first eight bars use only your five notes. They form two phrases that start alike, but the first stops on D and the second settles on C."
    practiceSteps:
      - "Clap the long, short, long rhythm that ends each phrase."
      - "Play the first four bars, tonguing every repeated note clearly."
      - "Join both phrases with one full breath between them."
  - id: trumpet-valve-oil-and-the-water-key
    instrument: trumpet
    title: "Valve oil and the water key"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: trumpet/valve-oil-and-the-water-key.mp4
    thumbPath: trumpet/valve-oil-and-the-water-key.jpg
    description: "A slow valve usually needs oil, and a gurgle means water has collected in the tubing. Oil one valve at a time so they cannot get mixed up, and ask an adult to help the first time. If a mouthpiece or slide sticks, take it to a repairer rather than forcing it."
    practiceSteps:
      - "Unscrew one top cap, lift the valve halfway out and add three drops of valve oil."
      - "Lower the valve, turn it gently until its guide catches, and check that air passes through."
      - "Hold the water key open over a cloth and blow without buzzing."
  - id: trumpet-your-first-lip-slur
    instrument: trumpet
    title: "Your first lip slur"
    level: beginner
    category: technique
    order: 8
    videoPath: trumpet/your-first-lip-slur.mp4
    thumbPath: trumpet/your-first-lip-slur.jpg
    description: 'A slur joins notes without tonguing between them, and a lip slur does so without changing valves. To rise from C to G, think "ah-ee" and speed up the air. Starting with the downward slur lets you feel the change without any pushing.'
    practiceSteps:
      - "Buzz a slow, gentle siren on the mouthpiece."
      - "Slur from open G down to C, with no gap in the sound."
      - "Slur C, G, C four times, keeping the mouthpiece pressure the same."
  - id: trumpet-twinkle-twinkle-and-the-note-a
    instrument: trumpet
    title: "Twinkle, Twinkle and the note A"
    level: beginner
    category: repertoire
    order: 9
    videoPath: trumpet/twinkle-twinkle-and-the-note-a.mp4
    thumbPath: trumpet/twinkle-twinkle-and-the-note-a.jpg
    description: "Twinkle, Twinkle, Little Star opens C, C, G, G, A, A, G. The new note, A, uses valves 1 and 2, just like the E below it. Only your air and lips choose between the two, so hear the note in your head before you play."
    practiceSteps:
      - "Step from G up to A and hold it until it feels settled."
      - "Sing the opening leap from C to G, then play it three times."
      - "Play the whole song, breathing after each long note."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 6
      dynamic: mf
  - id: trumpet-climbing-the-c-major-scale
    instrument: trumpet
    title: "Climbing the C major scale"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: trumpet/climbing-the-c-major-scale.mp4
    thumbPath: trumpet/climbing-the-c-major-scale.jpg
    description: "Add B with valve 2 and open C5 above it, and you have a whole octave. Your written C major sounds as concert B♭ major, the scale most bands warm up with. Blow a little faster as you climb, without pulling the trumpet against your lips."
    practiceSteps:
      - "Say the valves aloud: open, 1 and 3, 1 and 2, 1, open, 1 and 2, 2, open."
      - "Play G, A, B, C slowly, then rest."
      - "Play the scale up and down, breathing after the top note."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: trumpet-eighth-notes-with-crisp-valves
    instrument: trumpet
    title: "Eighth notes with crisp valves"
    level: beginner
    category: technique
    order: 11
    videoPath: trumpet/eighth-notes-with-crisp-valves.mp4
    thumbPath: trumpet/eighth-notes-with-crisp-valves.jpg
    description: 'Two eighth notes share one beat, counted "one and". A fuzzy sound between them often means the valves arrived after the tongue. Snap the valves down quickly even when the music is slow, with your fingertips staying on the buttons.'
    practiceSteps:
      - "Tap a steady beat and tongue eight eighth notes on G."
      - "Play C, D, E, F, G, F, E, D in eighth notes until every change is clean."
      - "Take the same even rhythm through the C major scale."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 52
      noteValue: eighth
  - id: trumpet-when-the-saints-go-marching-in
    instrument: trumpet
    title: "When the Saints Go Marching In"
    level: beginner
    category: repertoire
    order: 12
    videoPath: trumpet/when-the-saints-go-marching-in.mp4
    thumbPath: trumpet/when-the-saints-go-marching-in.jpg
    description: "This spiritual starts with three notes that lead into the first strong beat: C, E, F, then a long G. Notes like these are called a pickup. Give the long notes their full length, as a New Orleans band would be answering you underneath them."
    practiceSteps:
      - 'Count a silent "one", then play C, E, F on beats two, three and four.'
      - "March on the spot while singing the tune, counting through each long note."
      - "Play it with a bold sound and a clear tongue on every pickup."
  - id: trumpet-down-to-low-b-b-flat-and-a
    instrument: trumpet
    title: "Down to low B, B♭ and A"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: trumpet/down-to-low-b-b-flat-and-a.mp4
    thumbPath: trumpet/down-to-low-b-b-flat-and-a.jpg
    description: "Below low C, use valve 2 for B, valve 1 for B♭, and valves 1 and 2 for A. These notes need warm, slower air and a little more room inside your mouth. Keep the corners firm while the centre of your lips relaxes."
    practiceSteps:
      - "Breathe on your hand as if misting a window."
      - "Walk down from C through B and B♭ to A, four counts each."
      - "Hold low A and watch in a mirror that your cheeks stay in."
    exercise:
      kind: longTone
      note: "A3"
      durationSec: 6
      dynamic: mf
  - id: trumpet-new-fingerings-for-f-sharp-and-b-flat
    instrument: trumpet
    title: "New fingerings for F♯ and B♭"
    level: beginner
    category: technique
    order: 14
    videoPath: trumpet/new-fingerings-for-f-sharp-and-b-flat.mp4
    thumbPath: trumpet/new-fingerings-for-f-sharp-and-b-flat.jpg
    description: "A sharp raises a note by a semitone and a flat lowers it by one. F♯ in the first space is valve 2, and B♭ on the middle line is valve 1. A key signature applies its sharps or flats to every note of that name, high or low."
    practiceSteps:
      - "Play G, F♯, G and then G, F, G, listening to the difference."
      - "Play F, G, A, B♭, C and back, remembering valve 1 for B♭."
      - "Find a key signature in your band music and finger each note it changes."
    exercise:
      kind: longTone
      note: "Bb4"
      durationSec: 6
      dynamic: mf
  - id: trumpet-jingle-bells-with-a-light-tongue
    instrument: trumpet
    title: "Jingle Bells with a light tongue"
    level: beginner
    category: repertoire
    order: 15
    videoPath: trumpet/jingle-bells-with-a-light-tongue.mp4
    thumbPath: trumpet/jingle-bells-with-a-light-tongue.jpg
    description: 'The chorus of James Pierpont''s Jingle Bells starts on E and stays between C and G. All those repeated notes need a small tongue movement and a still jaw. Leave a little space after the short notes by easing the air, without saying "tut".'
    practiceSteps:
      - 'Speak the opening rhythm on "too" while watching your chin.'
      - "Practise E, G, C, D, E slowly until the drop to C is secure."
      - "Play the chorus with bouncy short notes and full long ones."
  - id: trumpet-tuning-with-the-main-slide
    instrument: trumpet
    title: "Tuning with the main slide"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: trumpet/tuning-with-the-main-slide.mp4
    thumbPath: trumpet/tuning-with-the-main-slide.jpg
    description: "Pulling the main tuning slide out lengthens the trumpet and lowers its pitch, while pushing it in raises the pitch. A cold trumpet plays flat, so warm up first. Play your normal sound before you look at a tuner, or your lips will hide the problem."
    practiceSteps:
      - "Play for a few minutes, then step up G, A, B, C and hold the C."
      - "Move the slide a few millimetres out if you are sharp, or in if you are flat."
      - "Play C again and remember how much slide is showing."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 8
      dynamic: mf
  - id: trumpet-the-b-flat-major-scale-and-e-flat
    instrument: trumpet
    title: "The B♭ major scale and E♭"
    level: beginner
    category: technique
    order: 17
    videoPath: trumpet/the-b-flat-major-scale-and-e-flat.mp4
    thumbPath: trumpet/the-b-flat-major-scale-and-e-flat.jpg
    description: "Written B♭ major has two flats, B♭ and E♭, and sounds as concert A♭ major. The new note, E♭, uses valves 2 and 3. Your ring finger is the least independent, so give it time to learn to land together with its neighbour."
    practiceSteps:
      - "Alternate D and E♭ silently, keeping valve 3 down."
      - "Alternate E♭ and F aloud until no extra note slips between them."
      - "Play the scale from low B♭ to the middle line and back."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: trumpet-amazing-grace-in-three-time
    instrument: trumpet
    title: "Amazing Grace in three time"
    level: beginner
    category: repertoire
    order: 18
    videoPath: trumpet/amazing-grace-in-three-time.mp4
    thumbPath: trumpet/amazing-grace-in-three-time.jpg
    description: 'In F major, Amazing Grace begins with a pickup from low C to F and reaches its peak on C5. Each bar has three beats, with a gentle lean on the first. Use a soft "doo" so that the notes join like sung words.'
    practiceSteps:
      - "Sing a verse and mark where you breathe."
      - "Play the first phrase, slurring wherever one syllable has two notes."
      - "Play the whole tune, taking a full breath before the phrase that climbs to C5."
  - id: trumpet-loud-and-soft-without-strain
    instrument: trumpet
    title: "Loud and soft without strain"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: trumpet/loud-and-soft-without-strain.mp4
    thumbPath: trumpet/loud-and-soft-without-strain.jpg
    description: "Forte, marked f, means loud and piano, marked p, means soft. For forte, let more air through while your corners hold their shape. For piano, use a thinner stream that still moves quickly, so the buzz does not stop."
    practiceSteps:
      - "Play G at a comfortable volume, then louder, then softer."
      - "Grow for four counts and fade for four on the same note."
      - "Hold a soft G and keep it alive right to the end."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 8
      dynamic: p
  - id: trumpet-reaching-c-sharp-and-d-in-the-staff
    instrument: trumpet
    title: "Reaching C♯ and D in the staff"
    level: beginner
    category: technique
    order: 20
    videoPath: trumpet/reaching-c-sharp-and-d-in-the-staff.mp4
    thumbPath: trumpet/reaching-c-sharp-and-d-in-the-staff.jpg
    description: "Just above C5, C♯ uses valves 1 and 2, and fourth-line D uses valve 1 alone. Both fingerings differ from the octave below. Approach them by step with faster air, and stop for the day if your lips feel sore or the sound turns airy."
    practiceSteps:
      - "Slur A, B, C♯, D at a medium volume, then rest."
      - "Play D, E, F♯, G from low D to learn the bottom half of D major."
      - "Join the halves into one scale, with valve 1 for the top note."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: trumpet-taps-a-call-with-no-valves
    instrument: trumpet
    title: "Taps: a call with no valves"
    level: beginner
    category: repertoire
    order: 21
    videoPath: trumpet/taps-a-call-with-no-valves.mp4
    thumbPath: trumpet/taps-a-call-with-no-valves.jpg
    description: "The bugle call Taps uses only open notes, beginning G, G, C5. It climbs higher than you have played so far, but holding valves down turns your trumpet into a longer, lower bugle. With valves 1 and 3 held down it starts D, D, G and peaks on D5."
    practiceSteps:
      - "Hold valves 1 and 3 and find D4, G4, B4 and D5 in turn."
      - "Sing the call slowly, then play it on those four notes without moving a valve."
      - "Perform it for someone, letting the last G fade before you lower the trumpet."
  - id: trumpet-a-warm-up-that-wakes-the-lips
    instrument: trumpet
    title: "A warm-up that wakes the lips"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: trumpet/a-warm-up-that-wakes-the-lips.mp4
    thumbPath: trumpet/a-warm-up-that-wakes-the-lips.jpg
    description: 'A warm-up should leave you fresher than you started. Begin in the middle of the range and start notes with air alone, on "hoo", which shows at once whether the lips are responding. Widen the range only when the middle feels easy.'
    practiceSteps:
      - "Start five soft Gs without the tongue, taking the trumpet away between them."
      - "Slur down by step from G to low C and back."
      - "Hold G for twelve seconds and compare its ease with your first note."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 12
      dynamic: mp
  - id: trumpet-lip-slurs-on-seven-fingerings
    instrument: trumpet
    title: "Lip slurs on seven fingerings"
    level: intermediate
    category: technique
    order: 2
    videoPath: trumpet/lip-slurs-on-seven-fingerings.mp4
    thumbPath: trumpet/lip-slurs-on-seven-fingerings.jpg
    description: "The valve combinations open, 2, 1, 1 and 2, 2 and 3, 1 and 3, and all three each lower the trumpet by another semitone. One slur pattern can therefore travel through seven keys. Longer tubing feels more resistant, so keep blowing through the change of note."
    practiceSteps:
      - "Slur G4, C5, G4, C4 in slow quarter notes."
      - "Repeat the shape on each combination, ending on low F♯ with all three valves."
      - "Try eighth notes only on the combinations that were smooth."
  - id: trumpet-dvoraks-new-world-largo
    instrument: trumpet
    title: "Dvořák's New World Largo"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: trumpet/dvoraks-new-world-largo.mp4
    thumbPath: trumpet/dvoraks-new-world-largo.jpg
    description: "Dvořák gave this melody in his Ninth Symphony to the cor anglais, and it suits a warm, quiet trumpet. In F major it starts A, C, C, A, G, F. The dotted rhythms should rock gently, with the short note as full in tone as the long one."
    practiceSteps:
      - "Count the smallest note value aloud while you finger the opening."
      - "Slur the first phrase to find an unbroken stream of air."
      - 'Add the lightest "doo" and keep that same line.'
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: trumpet-the-third-slide-for-low-d-and-c-sharp
    instrument: trumpet
    title: "The third slide for low D and C♯"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: trumpet/the-third-slide-for-low-d-and-c-sharp.mp4
    thumbPath: trumpet/the-third-slide-for-low-d-and-c-sharp.jpg
    description: "Valves used in combination add slightly too little tubing, so low D is sharp and low C♯, with all three valves, is sharper still. Push the third valve slide out with your left hand, roughly one centimetre for D and two for C♯. Bring it back before E♭, which would otherwise be flat."
    practiceSteps:
      - "Hold valve 3 down and check that its slide moves easily."
      - "Sustain low D and move the slide until the pitch is centred."
      - "Play E, D, C♯, D, E♭ slowly, moving slide and valves together."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 10
      dynamic: mf
  - id: trumpet-chromatic-fingers-from-c-to-c
    instrument: trumpet
    title: "Chromatic fingers from C to C"
    level: intermediate
    category: technique
    order: 5
    videoPath: trumpet/chromatic-fingers-from-c-to-c.mp4
    thumbPath: trumpet/chromatic-fingers-from-c-to-c.jpg
    description: "A chromatic scale uses every semitone, including G♯ or A♭ with valves 2 and 3. Changes where one valve rises as another falls, such as F to F♯, are the ones that smudge. Slurring exposes those smudges, so slur first and tongue later."
    practiceSteps:
      - "Loop F, F♯, G, G♯, A and back until the notes are evenly spaced."
      - "Slur the octave in groups of four notes, pausing after each group."
      - "Play it up and down in time, using the third slide for low C♯ and D."
    exercise:
      kind: scale
      key: "C"
      mode: chromatic
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: trumpet-the-prince-of-denmarks-march
    instrument: trumpet
    title: "The Prince of Denmark's March"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: trumpet/the-prince-of-denmarks-march.mp4
    thumbPath: trumpet/the-prince-of-denmarks-march.jpg
    description: "Jeremiah Clarke's march, often called the Trumpet Voluntary, survives as a keyboard piece from about 1700. It needs a stately pulse and a little daylight between the notes. Choose an arrangement that stays within the staff and leave the trills out until the tune is secure."
    practiceSteps:
      - "Clap the dotted rhythms, keeping each short note late and light."
      - "Play the first eight bars with a ringing start to each note."
      - "Repeat them softly as an echo without slowing down."
  - id: trumpet-lifting-the-flat-d-e-flat-and-e
    instrument: trumpet
    title: "Lifting the flat D, E♭ and E"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: trumpet/lifting-the-flat-d-e-flat-and-e.mp4
    thumbPath: trumpet/lifting-the-flat-d-e-flat-and-e.jpg
    description: "D5 on valve 1, E♭5 on valve 2 and open E5 all belong to the fifth harmonic, which is naturally flat. No slide can be shortened to help, so lift them with faster air and a slightly higher tongue. For a stubborn long E, valves 1 and 2 give a sharper alternative."
    practiceSteps:
      - "Check C5 with a tuner, then step up to D, E♭ and E."
      - "Compare open E with the same note on valves 1 and 2."
      - "Hold open E, hearing the correct pitch in your head before you start."
    exercise:
      kind: longTone
      note: "E5"
      durationSec: 10
      dynamic: mf
  - id: trumpet-staccato-tenuto-and-accents
    instrument: trumpet
    title: "Staccato, tenuto and accents"
    level: intermediate
    category: technique
    order: 8
    videoPath: trumpet/staccato-tenuto-and-accents.mp4
    thumbPath: trumpet/staccato-tenuto-and-accents.jpg
    description: "Staccato notes are separated, tenuto notes are held fully, and accented notes begin with extra weight. The weight comes from a quicker push of air, as a harder tongue only adds a thud. Even the shortest note should have a clear pitch and an open ending."
    practiceSteps:
      - 'Play four Gs in each style, thinking "tah", "dah" and a stronger "TAH".'
      - "Play E♭ major upwards tenuto and downwards staccato."
      - "Repeat the scale with an accent on the first of every four notes."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 76
      noteValue: eighth
  - id: trumpet-reveille-on-the-open-harmonics
    instrument: trumpet
    title: "Reveille on the open harmonics"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: trumpet/reveille-on-the-open-harmonics.mp4
    thumbPath: trumpet/reveille-on-the-open-harmonics.jpg
    description: "The opening of the American bugle call Reveille leaps around G4, C5 and E5 without a single valve. The higher harmonics lie closer together, so it is easy to overshoot. Accuracy comes from hearing each pitch and making the smallest change that reaches it."
    practiceSteps:
      - "Play G, C, E, C, G slowly, singing it first."
      - "Buzz the opening of the call on the mouthpiece at half speed."
      - "Play that opening on the trumpet, speeding up only after three runs with no split notes."
  - id: trumpet-tongue-arch-up-to-g5
    instrument: trumpet
    title: "Tongue arch up to G5"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: trumpet/tongue-arch-up-to-g5.mp4
    thumbPath: trumpet/tongue-arch-up-to-g5.jpg
    description: 'Whistle a rising note and you will feel your tongue lift towards "ee". The same arch helps you reach F5 on valve 1, F♯5 on valve 2 and open G5. That G tends to be sharp, so let it settle rather than squeezing towards it.'
    practiceSteps:
      - 'Slur from C5 up the scale to G5, moving gradually from "ah" to "ee".'
      - "Rest for twenty seconds, then repeat with your little finger out of the hook."
      - "Hold G5 at a medium volume and relax it down to pitch."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 6
      dynamic: mf
  - id: trumpet-minor-scales-and-finger-patterns
    instrument: trumpet
    title: "Minor scales and finger patterns"
    level: intermediate
    category: technique
    order: 11
    videoPath: trumpet/minor-scales-and-finger-patterns.mp4
    thumbPath: trumpet/minor-scales-and-finger-patterns.jpg
    description: "D harmonic minor has B♭ and a raised seventh, C♯, with a wide step between them. Short repeating finger patterns, like those in Herbert L. Clarke's Technical Studies, make such corners automatic. Play them softly so that the lips stay fresh while the fingers work."
    practiceSteps:
      - "Slur D, E, F, D, then E, F, G, E, and continue the pattern up the scale."
      - "Loop A, B♭, C♯, D and back four times in one breath."
      - "Play the full scale quietly with firm valves."
    exercise:
      kind: scale
      key: "D"
      mode: harmonicMinor
      octaves: 1
      tempo: 80
      noteValue: eighth
  - id: trumpet-charpentiers-te-deum-prelude
    instrument: trumpet
    title: "Charpentier's Te Deum prelude"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: trumpet/charpentiers-te-deum-prelude.mp4
    thumbPath: trumpet/charpentiers-te-deum-prelude.jpg
    description: "This French Baroque prelude is a rondeau, in which a grand refrain returns between gentler episodes. In written C major the refrain begins G, C, C, D, E, C, G and climbs to the top of the staff. Feel two broad beats in a bar so that it strides forward."
    practiceSteps:
      - "Practise the pickup from G4 to C5 until both notes speak at once."
      - "Play the refrain with separated quarter notes and smoother eighth notes."
      - "Count eight bars of rest, then come back in at exactly the same tempo."
  - id: trumpet-a-full-sound-down-to-low-f-sharp
    instrument: trumpet
    title: "A full sound down to low F♯"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: trumpet/a-full-sound-down-to-low-f-sharp.mp4
    thumbPath: trumpet/a-full-sound-down-to-low-f-sharp.jpg
    description: "The bottom of the normal range is A♭3 on valves 2 and 3, G3 on 1 and 3, and F♯3 on all three. Lower your jaw slightly while keeping the mouthpiece in its usual place. If you have to reset your lips to climb back up, you have loosened them too far."
    practiceSteps:
      - "Slur down by semitones from low C to F♯, keeping the volume level."
      - "Hold low G with a tuner, using the third slide if it is sharp."
      - "Play two octaves of G major from that note without resetting the mouthpiece."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: quarter
  - id: trumpet-first-steps-in-double-tonguing
    instrument: trumpet
    title: "First steps in double tonguing"
    level: intermediate
    category: technique
    order: 14
    videoPath: trumpet/first-steps-in-double-tonguing.mp4
    thumbPath: trumpet/first-steps-in-double-tonguing.jpg
    description: 'Double tonguing alternates the tip of the tongue with a stroke further back: "tu-ku". The "ku" starts out weaker, so it needs slow practice on its own. Keep it far forward, as in the word "key", and keep the notes long.'
    practiceSteps:
      - 'Say "tu-ku-tu-ku" evenly against a slow beat.'
      - 'Play eight Gs using only "ku", aiming to match your normal attack.'
      - 'Play C major with "tu-ku-tu-ku" on each note.'
  - id: trumpet-verdis-triumphal-march-from-aida
    instrument: trumpet
    title: "Verdi's Triumphal March from Aida"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: trumpet/verdis-triumphal-march-from-aida.mp4
    thumbPath: trumpet/verdis-triumphal-march-from-aida.jpg
    description: "Verdi had long, straight trumpets made for this march in his opera Aida. Their tune begins in concert A♭ major, which is your written B♭ major. It covers only a few notes, so its character comes from rhythm and a broad, even tone. Its triplets must divide the beat into three equal parts, clearly different from a dotted figure."
    practiceSteps:
      - "Clap a beat of triplets and a beat of dotted rhythm in turn."
      - "Play the rhythm of the opening on one note."
      - "Play the melody at a walking pace, sustaining every long note to its end."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 88
      noteValue: quarter
  - id: trumpet-straight-and-cup-mutes
    instrument: trumpet
    title: "Straight and cup mutes"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: trumpet/straight-and-cup-mutes.mp4
    thumbPath: trumpet/straight-and-cup-mutes.jpg
    description: 'A straight mute makes the sound bright and nasal, while a cup mute softens it. Straight mutes usually push the pitch sharp and cups often pull it flat, so test your own. In a part, "con sordino" means with the mute and "senza sordino" means without.'
    practiceSteps:
      - "Breathe on the corks and seat the mute with a small, gentle twist."
      - "Play C5 open and muted, and note how far the tuning slide must move."
      - "Practise removing the mute silently and resetting the slide within four bars."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 10
      dynamic: mp
  - id: trumpet-swing-eighths-and-doo-dah-tonguing
    instrument: trumpet
    title: "Swing eighths and doo-dah tonguing"
    level: intermediate
    category: technique
    order: 17
    videoPath: trumpet/swing-eighths-and-doo-dah-tonguing.mp4
    thumbPath: trumpet/swing-eighths-and-doo-dah-tonguing.jpg
    description: "In swing, the first eighth note of each pair is longer and the second carries a slight accent. Jazz trumpeters often tongue the offbeat softly and slur into the next beat. Keep the notes connected, because gaps make the rhythm sound stiff."
    practiceSteps:
      - 'Sing "doo-dah-doo-dah" while clicking on beats two and four.'
      - "Play F major in swing, slurring from each offbeat to the following beat."
      - "Invent a two-bar phrase from the scale and repeat it exactly."
  - id: trumpet-frankie-and-johnny-as-a-blues
    instrument: trumpet
    title: "Frankie and Johnny as a blues"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: trumpet/frankie-and-johnny-as-a-blues.mp4
    thumbPath: trumpet/frankie-and-johnny-as-a-blues.jpg
    description: "This traditional American ballad runs to twelve bars, the usual length of a blues. Jazz players colour it with a blue note, the lowered third of the key, which in C major is E♭. Treat each line as a sung sentence and leave its gap for an answer."
    practiceSteps:
      - "Play C, E♭, E, G, leaning on the E♭ before it slips up to E."
      - "Learn the twelve bars in swing rhythm, counting the long notes carefully."
      - "Fill each gap with a short answer of your own, with a cup mute if you have one."
  - id: trumpet-shaping-a-crescendo-in-tune
    instrument: trumpet
    title: "Shaping a crescendo in tune"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: trumpet/shaping-a-crescendo-in-tune.mp4
    thumbPath: trumpet/shaping-a-crescendo-in-tune.jpg
    description: "As a trumpet gets louder the lips blow further apart, and the pitch can wander with them. Firm corners let the opening grow without the tone spreading. Players usually spend a crescendo too early, so keep most of the growth for the second half."
    practiceSteps:
      - "Grow from piano to forte over eight counts on A4, watching a tuner."
      - "Fade over eight counts, keeping the air quick as the sound shrinks."
      - "Hold the note forte, staying just below the point where the tone turns harsh."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 12
      dynamic: f
  - id: trumpet-arpeggios-and-the-third-finger
    instrument: trumpet
    title: "Arpeggios and the third finger"
    level: intermediate
    category: technique
    order: 20
    videoPath: trumpet/arpeggios-and-the-third-finger.mp4
    thumbPath: trumpet/arpeggios-and-the-third-finger.jpg
    description: "Sharp keys keep the weak third finger busy, and E major needs it for both G♯ and low D♯. Keep it curved over its button instead of tucking it under the hand. An arpeggio takes the first, third and fifth notes of the scale, so it also tests your aim."
    practiceSteps:
      - "Loop F♯, G♯, A, G♯ slowly with the little finger free."
      - "Sing E, G♯, B, E, then play it tongued and slurred."
      - "Play E major in eighth notes, using valve 2 alone for the upper D♯."
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: trumpet-holsts-great-tune-from-jupiter
    instrument: trumpet
    title: "Holst's great tune from Jupiter"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: trumpet/holsts-great-tune-from-jupiter.mp4
    thumbPath: trumpet/holsts-great-tune-from-jupiter.jpg
    description: "The broad melody at the centre of Jupiter, from The Planets, moves in three and climbs steadily. In written C major it can start on E4, G4, A4, and its later phrases reach well up the instrument. Pace the early bars so that both breath and lips are fresh for the peak."
    practiceSteps:
      - "Mark each breath and the highest note of every phrase."
      - "Learn it in four-bar sections, taking any note above G5 down an octave with the rest of its phrase."
      - "Play it through, starting no louder than mezzo piano."
  - id: trumpet-note-bends-to-centre-the-tone
    instrument: trumpet
    title: "Note bends to centre the tone"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: trumpet/note-bends-to-centre-the-tone.mp4
    thumbPath: trumpet/note-bends-to-centre-the-tone.jpg
    description: "Every note has a spot where the trumpet rings most freely, and tired players often sit above it. Bending a note down with the lips and letting it rise again reveals that centre. Keep the air full during the bend, even though the tone turns dull."
    practiceSteps:
      - "Play G4, F♯, G with valves, then copy the pitches with no valves."
      - "Repeat on C5, stopping the return where the sound rings most."
      - "Sustain the centred C with as little effort as it needs."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 16
      dynamic: mf
  - id: trumpet-triple-tonguing
    instrument: trumpet
    title: "Triple tonguing"
    level: advanced
    category: technique
    order: 2
    videoPath: trumpet/triple-tonguing.mp4
    thumbPath: trumpet/triple-tonguing.jpg
    description: 'Fast triplets use "tu-tu-ku", the pattern taught in Arban''s method. The danger is a gap after the "ku", which turns an even stream into separate bundles. Aim each group at the first note of the next beat.'
    practiceSteps:
      - 'Play "tu-tu-ku-tu" on F4 slowly, with all four attacks alike.'
      - 'Play a triplet on each note of F major, accenting the "ku" at first.'
      - "Remove the accent and raise the tempo by four beats a minute after each clean run."
  - id: trumpet-haydns-concerto-the-andante
    instrument: trumpet
    title: "Haydn's concerto: the Andante"
    level: advanced
    category: repertoire
    order: 3
    videoPath: trumpet/haydns-concerto-the-andante.mp4
    thumbPath: trumpet/haydns-concerto-the-andante.jpg
    description: "Haydn wrote his concerto in 1796 for a keyed trumpet, which could play semitones in a register where the natural trumpet could not. The Andante, in concert A♭ major, shows this off with a songlike line in six-eight. On a B♭ trumpet you play it in B♭ major."
    practiceSteps:
      - "Count the opening in six, then feel the same bars in two."
      - "Isolate the chromatic steps and match the tone of every note."
      - "Play the first eight bars with one clear high point in each phrase."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: trumpet-building-towards-high-c
    instrument: trumpet
    title: "Building towards high C"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: trumpet/building-towards-high-c.mp4
    thumbPath: trumpet/building-towards-high-c.jpg
    description: "Above G5, use 2 and 3 for A♭, 1 and 2 for A, 1 for B♭, 2 for B and open for C6. Range grows over months from an efficient sound at a moderate volume. Allow yourself three tries at a new note, and stop at once if you feel pain or dizziness."
    practiceSteps:
      - "Slur two octaves of A major, then rest for as long as you played."
      - "Move up to B♭, B and C major only while the top note stays free."
      - "Finish with a minute of soft, low notes."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 2
      tempo: 80
      noteValue: eighth
  - id: trumpet-from-fast-slurs-to-lip-trills
    instrument: trumpet
    title: "From fast slurs to lip trills"
    level: advanced
    category: technique
    order: 5
    videoPath: trumpet/from-fast-slurs-to-lip-trills.mp4
    thumbPath: trumpet/from-fast-slurs-to-lip-trills.jpg
    description: 'A lip trill is a rapid slur between neighbouring harmonics, which on the longer fingerings lie only a tone apart near the top of the staff. The movement comes from a tiny "ah-ee" of the tongue over constant air. Find the point where the note is about to flip and stay close to it.'
    practiceSteps:
      - "With valves 1 and 3 down, slur slowly between D5 and the F above it."
      - "On the same fingering, alternate F5 and G5 in eighth notes, then triplets."
      - "Try four notes to a beat in short bursts, keeping the trumpet still."
  - id: trumpet-hummels-concerto-the-opening
    instrument: trumpet
    title: "Hummel's concerto: the opening"
    level: advanced
    category: repertoire
    order: 6
    videoPath: trumpet/hummels-concerto-the-opening.mp4
    thumbPath: trumpet/hummels-concerto-the-opening.jpg
    description: "Hummel's concerto of 1803 was written in E major but is usually played in E♭, which is F major on a B♭ trumpet. The soloist enters with a rising fanfare on the notes of the home chord and soon turns lyrical. The skill lies in changing character without changing tempo."
    practiceSteps:
      - "Play F major arpeggios slowly until each note is centred."
      - "Practise the first entry after a full minute of silence, as you would meet it in concert."
      - "Mark each phrase as fanfare or song and choose a tongue stroke to suit it."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 104
      noteValue: eighth
  - id: trumpet-quiet-entries-and-clean-releases
    instrument: trumpet
    title: "Quiet entries and clean releases"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: trumpet/quiet-entries-and-clean-releases.mp4
    thumbPath: trumpet/quiet-entries-and-clean-releases.jpg
    description: "A pianissimo entry fails when the air is held behind the tongue or the lips are set too far apart. Breathe in tempo and release in one motion, as you would for a loud note. To finish, let the air taper while the corners stay in place."
    practiceSteps:
      - "Start B4 with air alone five times, each softer than the last."
      - "Add a light tongue, removing the mouthpiece for ten seconds between entries."
      - "Hold the note pianissimo without letting its pitch drift."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 20
      dynamic: pp
  - id: trumpet-transposing-parts-in-c-and-a
    instrument: trumpet
    title: "Transposing parts in C and A"
    level: advanced
    category: technique
    order: 8
    videoPath: trumpet/transposing-parts-in-c-and-a.mp4
    thumbPath: trumpet/transposing-parts-in-c-and-a.jpg
    description: "Orchestral parts are often written for a trumpet in another key. On a B♭ instrument, read a part in C a tone higher and a part in A a semitone lower. Think in the new key and follow the shape of the line, rather than converting every note."
    practiceSteps:
      - "Play a simple C major tune in D major while reading the original."
      - "Read it again as a part in A, playing in B major."
      - "Transpose four unfamiliar bars each day, naming the new key first."
    exercise:
      kind: scale
      key: "B"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: trumpet-beethovens-offstage-leonore-call
    instrument: trumpet
    title: "Beethoven's offstage Leonore call"
    level: advanced
    category: repertoire
    order: 9
    videoPath: trumpet/beethovens-offstage-leonore-call.mp4
    thumbPath: trumpet/beethovens-offstage-leonore-call.jpg
    description: "In Leonore Overture No. 3, a distant trumpet announces the arrival of the minister who will free the prisoner. The call is for trumpet in B♭ and uses only open notes. Distance makes you sound flatter and less distinct in the hall, so play with a full tone and very clear starts."
    practiceSteps:
      - "Tune the C major arpeggio from C4 to G5, listening closely to E5."
      - "Learn the call in strict time before allowing it any freedom."
      - "Record it from another room and check that every note can be heard."
  - id: trumpet-tuning-chords-with-the-first-slide
    instrument: trumpet
    title: "Tuning chords with the first slide"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: trumpet/tuning-chords-with-the-first-slide.mp4
    thumbPath: trumpet/tuning-chords-with-the-first-slide.jpg
    description: "In a pure major chord, the third sits about 14 cents lower than a tuner shows, and the fifth about 2 cents higher. Notes on valves 1 and 2, especially A4 and A5, already tend to be sharp. If you have a first slide saddle, your left thumb can lower them without spoiling the tone."
    practiceSteps:
      - "Hold A4 and use the first slide or your lips to bring it to the tuner's centre."
      - "Play it against a drone on your written F and lower it until the beating stops."
      - "Change the drone to your written D and hear the same A need to rise."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 16
      dynamic: mf
  - id: trumpet-double-tonguing-on-moving-notes
    instrument: trumpet
    title: "Double tonguing on moving notes"
    level: advanced
    category: technique
    order: 11
    videoPath: trumpet/double-tonguing-on-moving-notes.mp4
    thumbPath: trumpet/double-tonguing-on-moving-notes.jpg
    description: 'Once the pitch changes on every syllable, the valves must line up with the "ku" as well as the "tu". Most untidy passages are uneven in the fingers rather than slow in the tongue. Practise at moderate speeds too, so that your single and double tonguing overlap.'
    practiceSteps:
      - "Slur E major in strict rhythm to check the fingers."
      - 'Play it with "tu-ku" on each pitch, then with one syllable per pitch.'
      - 'Reverse the syllables to "ku-tu" for one run before playing it normally.'
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 1
      tempo: 132
      noteValue: eighth
  - id: trumpet-arbans-carnival-of-venice
    instrument: trumpet
    title: "Arban's Carnival of Venice"
    level: advanced
    category: repertoire
    order: 12
    videoPath: trumpet/arbans-carnival-of-venice.mp4
    thumbPath: trumpet/arbans-carnival-of-venice.jpg
    description: "Arban's cornet variations decorate one simple tune over just two chords. In the famous last variation, melody notes and a running accompaniment alternate so quickly that they suggest two players. Every variation should still let the listener hum the theme."
    practiceSteps:
      - "Memorise the theme and play it with an easy lilt."
      - "Circle the melody notes in one variation and play only those."
      - "Restore the other notes at half speed, keeping them lighter than the tune."
  - id: trumpet-endurance-and-knowing-when-to-rest
    instrument: trumpet
    title: "Endurance and knowing when to rest"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: trumpet/endurance-and-knowing-when-to-rest.mp4
    thumbPath: trumpet/endurance-and-knowing-when-to-rest.jpg
    description: "When the corners tire, the arms tend to take over by pressing the mouthpiece harder. Stamina grows from several short sessions that end before this happens. Swollen or sore lips need rest, and a heavy playing day should be followed by a light one."
    practiceSteps:
      - "Play a study in eight-bar sections, resting eight bars after each."
      - "Mark every place in a concert piece where the mouthpiece can leave your lips."
      - "Hold a soft E4 before and after practice, and shorten the next session if it responds less easily."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 20
      dynamic: p
  - id: trumpet-wide-leaps-on-one-embouchure
    instrument: trumpet
    title: "Wide leaps on one embouchure"
    level: advanced
    category: technique
    order: 14
    videoPath: trumpet/wide-leaps-on-one-embouchure.mp4
    thumbPath: trumpet/wide-leaps-on-one-embouchure.jpg
    description: "Octaves and tenths become unreliable when you reset the mouthpiece for each register. Set for the upper note and let the tongue and jaw open towards the lower one. Send the air through the end of the low note so that it carries you back up."
    practiceSteps:
      - "Play two octaves of A harmonic minor on one mouthpiece setting."
      - "Alternate A4 with each lower note of the scale, widening the gap down to A3."
      - "Slur octaves on D, E, F and G without sounding the harmonics in between."
    exercise:
      kind: scale
      key: "A"
      mode: harmonicMinor
      octaves: 2
      tempo: 84
      noteValue: eighth
  - id: trumpet-mahlers-fifth-the-funeral-march
    instrument: trumpet
    title: "Mahler's Fifth: the funeral march"
    level: advanced
    category: repertoire
    order: 15
    videoPath: trumpet/mahlers-fifth-the-funeral-march.mp4
    thumbPath: trumpet/mahlers-fifth-the-funeral-march.jpg
    description: "Mahler's Fifth Symphony begins with one trumpet playing a triplet figure on concert C♯, your written D♯4. The triplets are slightly hurried, like a military fanfare, and lead into the note that follows. The solo starts quietly, so plan its long growth before you play."
    practiceSteps:
      - "Repeat the opening four notes on valves 2 and 3 until all four speak equally."
      - "Conduct two beats in a bar and sing the solo, counting every rest."
      - "Play the opening phrases, saving your fullest sound for the climax."
    exercise:
      kind: longTone
      note: "Eb4"
      durationSec: 12
      dynamic: p
  - id: trumpet-hand-vibrato-and-a-singing-line
    instrument: trumpet
    title: "Hand vibrato and a singing line"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: trumpet/hand-vibrato-and-a-singing-line.mp4
    thumbPath: trumpet/hand-vibrato-and-a-singing-line.jpg
    description: "Trumpeters make vibrato with a gentle rocking of the right hand or a small movement of the jaw. Either should colour a note that is already steady. Cornet solos welcome plenty of it, while a unison in an orchestral section usually wants none."
    practiceSteps:
      - "Hold B♭4 with a completely straight tone."
      - "Rock your fingertips lightly at three, four and then five pulses a second, without adding mouthpiece pressure."
      - "Begin a long note straight and let the vibrato warm its second half."
    exercise:
      kind: longTone
      note: "Bb4"
      durationSec: 16
      dynamic: mf
  - id: trumpet-half-valves-falls-and-flutter
    instrument: trumpet
    title: "Half valves, falls and flutter"
    level: advanced
    category: technique
    order: 17
    videoPath: trumpet/half-valves-falls-and-flutter.mp4
    thumbPath: trumpet/half-valves-falls-and-flutter.jpg
    description: 'A half-pressed valve loosens the trumpet''s hold on its harmonics, letting you slide between pitches. Use it briefly before a note for a scoop, or after the note for a fall. Flutter tonguing adds a rolled "r", and all three effects need more air than you expect.'
    practiceSteps:
      - "Scoop into B4 by pressing valve 2 from halfway to fully down."
      - "Establish G5, then half-press the valves and fall away while still blowing."
      - 'Roll an "r" without the trumpet, then keep it rolling through a G4.'
  - id: trumpet-mussorgskys-promenade
    instrument: trumpet
    title: "Mussorgsky's Promenade"
    level: advanced
    category: repertoire
    order: 18
    videoPath: trumpet/mussorgskys-promenade.mp4
    thumbPath: trumpet/mussorgskys-promenade.jpg
    description: "The Promenade from Pictures at an Exhibition, a piano work of 1874, is now a standard trumpet audition solo. Its opening alternates bars of five and six beats, like someone strolling through a gallery. On a B♭ trumpet it begins A, G, C, and each quarter note needs the same breadth whatever the leap."
    practiceSteps:
      - "Slur the first two bars to connect the air across the intervals."
      - "Add a broad tongue stroke and plan breaths that do not delay the pulse."
      - "Record three single attempts and compare their tempo, tuning and first notes."
  - id: trumpet-preparing-for-an-audition
    instrument: trumpet
    title: "Preparing for an audition"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: trumpet/preparing-for-an-audition.mp4
    thumbPath: trumpet/preparing-for-an-audition.jpg
    description: "Under pressure, breathing gets shallow and the first note is the one most at risk. A fixed routine gives your attention something useful to do: empty the water, hear the opening, then breathe in tempo. Rehearse the routine as often as the music."
    practiceSteps:
      - "Put the trumpet down, walk around the room, then pick it up and play one G5."
      - "Play three contrasting excerpts in a shuffled order with no restarts."
      - "Listen to a recording of the run and choose one thing to improve tomorrow."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 8
      dynamic: mf
  - id: trumpet-trills-and-alternate-fingerings
    instrument: trumpet
    title: "Trills and alternate fingerings"
    level: advanced
    category: technique
    order: 20
    videoPath: trumpet/trills-and-alternate-fingerings.mp4
    thumbPath: trumpet/trills-and-alternate-fingerings.jpg
    description: "Valve 3 alone adds almost the same length of tube as valves 1 and 2 together. That lets you trill from G4 to A4, or from low D to E, with a single finger. It is a little flatter, so keep it for quick notes or for places where that helps the tuning."
    practiceSteps:
      - "Compare A4 on valves 1 and 2 with A4 on valve 3."
      - "Trill between low D on 1 and 3 and E on 3, moving only your first finger."
      - "Measure a G to A trill in four, six and eight notes to a beat, finishing neatly on G."
  - id: trumpet-haydns-concerto-the-finale
    instrument: trumpet
    title: "Haydn's concerto: the finale"
    level: advanced
    category: repertoire
    order: 21
    videoPath: trumpet/haydns-concerto-the-finale.mp4
    thumbPath: trumpet/haydns-concerto-the-finale.jpg
    description: "The last movement of Haydn's concerto is a rondo, whose cheerful theme keeps coming back. On a B♭ trumpet it is in F major and opens with a rising fourth from C5 to F5. It calls for the lightness of a woodwind player, with quick fingers and buoyant short notes."
    practiceSteps:
      - "Practise C5 to F5 at a soft dynamic until the leap feels small."
      - "Slur the sixteenth-note runs slowly before adding the printed articulation."
      - "Play each return of the theme with a metronome to check that it never rushes."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 120
      noteValue: eighth
