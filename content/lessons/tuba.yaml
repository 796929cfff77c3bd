# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: tuba-bring-the-tuba-to-you
    instrument: tuba
    title: "Bring the tuba to you"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: tuba/bring-the-tuba-to-you.mp4
    thumbPath: tuba/bring-the-tuba-to-you.jpg
    description: "The chair or a tuba stand should carry the weight, leaving your arms to balance it. If you have to stretch or slump to reach the mouthpiece, change the height of the tuba rather than the shape of your back."
    practiceSteps:
      - "Sit tall with both feet flat, and ask for help lifting the tuba if it feels heavy."
      - "Raise or lower it on your lap or a stand until the mouthpiece meets your lips."
      - "Steady it with your left hand and curve three right fingertips over the valves."
  - id: tuba-a-loose-buzz-and-your-first-f
    instrument: tuba
    title: "A loose buzz and your first F"
    level: beginner
    category: technique
    order: 2
    videoPath: tuba/a-loose-buzz-and-your-first-f.mp4
    thumbPath: tuba/a-loose-buzz-and-your-first-f.jpg
    description: "Tuba notes come from a slow, floppy vibration in the middle of the lips, with the corners gently firm. With no valves down you will probably find F, just below the staff, or the B♭ beneath it. Either is a good start. The notes and fingerings in this course are for a BB♭ tuba, so ask a teacher for the matching ones if yours is in E♭, C or F."
    practiceSteps:
      - "Flutter your lips like a horse, then do the same into the mouthpiece."
      - 'Put the mouthpiece in with a light twist and blow a warm "hoh" with no valves down.'
      - "Listen to F and match it for four seconds, resting between tries."
    exercise:
      kind: longTone
      note: "F2"
      durationSec: 4
      dynamic: mf
  - id: tuba-hot-cross-buns-from-low-d
    instrument: tuba
    title: "Hot Cross Buns from low D"
    level: beginner
    category: repertoire
    order: 3
    videoPath: tuba/hot-cross-buns-from-low-d.mp4
    thumbPath: tuba/hot-cross-buns-from-low-d.jpg
    description: "This tune steps down through D (valves 1 and 2), C (1 and 3) and low B♭ (open). Each valve adds tubing, so press it all the way down or the note will sound choked. Breathe as often as you need to."
    practiceSteps:
      - "Start on open F and walk down through E♭ (valve 1) to find D."
      - "Say D, C, B♭ aloud while you press the valves."
      - "Play the tune slowly, taking a fresh breath after each long B♭."
  - id: tuba-filling-up-for-a-big-instrument
    instrument: tuba
    title: "Filling up for a big instrument"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: tuba/filling-up-for-a-big-instrument.mp4
    thumbPath: tuba/filling-up-for-a-big-instrument.jpg
    description: 'A tuba uses air faster than almost any other instrument, so frequent breaths are normal. Breathe in through your mouth with a quiet "oh" and let your ribs and belly expand. A hissing breath means that your tongue or teeth are in the way.'
    practiceSteps:
      - "Seated, breathe in for two counts and out for four, three times, stopping if you feel dizzy."
      - "Blow on your palm and make the air feel warm and wide."
      - "Use that same air to hold low B♭ for four seconds."
    exercise:
      kind: longTone
      note: "Bb1"
      durationSec: 4
      dynamic: mf
  - id: tuba-starting-notes-with-toh
    instrument: tuba
    title: 'Starting notes with "toh"'
    level: beginner
    category: technique
    order: 5
    videoPath: tuba/starting-notes-with-toh.mp4
    thumbPath: tuba/starting-notes-with-toh.jpg
    description: 'The tongue releases the air; it does not make the note. Touch its tip behind your top teeth and drop it as you say "toh", which leaves plenty of room in your mouth for a deep sound.'
    practiceSteps:
      - 'Whisper four "toh" sounds on one unbroken breath.'
      - "Play four quarter notes on F without letting your jaw chew."
      - "Tongue four notes each on E♭, D, C and low B♭."
  - id: tuba-ode-to-joy-on-five-low-notes
    instrument: tuba
    title: "Ode to Joy on five low notes"
    level: beginner
    category: repertoire
    order: 6
    videoPath: tuba/ode-to-joy-on-five-low-notes.mp4
    thumbPath: tuba/ode-to-joy-on-five-low-notes.jpg
    description: "Beethoven gives this melody to the cellos and basses before anyone sings it, so it belongs down here. Starting on D, its opening needs only B♭, C, D, E♭ and F. The repeated notes should be as full as the moving ones."
    practiceSteps:
      - "Finger D, D, E♭, F, F, E♭, D, C while singing the names."
      - "Play the first eight bars with a breath every two bars."
      - "Repeat them, tonguing the repeated notes so lightly that they almost touch."
  - id: tuba-reading-below-the-bass-staff
    instrument: tuba
    title: "Reading below the bass staff"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: tuba/reading-below-the-bass-staff.mp4
    thumbPath: tuba/reading-below-the-bass-staff.jpg
    description: "Much of your music hangs under the staff, so learn three landmarks. F sits just beneath the bottom line, C is on the second ledger line, and low B♭ hangs below that. Work out the other notes by stepping from the nearest landmark."
    practiceSteps:
      - "Draw F, E♭, D, C and B♭ below a bass staff and label their valves."
      - "Point to them in a mixed order, naming and playing each one."
      - "Find the note on the second ledger line and hold it steadily."
    exercise:
      kind: longTone
      note: "C2"
      durationSec: 5
      dynamic: mf
  - id: tuba-up-to-the-b-flat-in-the-staff
    instrument: tuba
    title: "Up to the B♭ in the staff"
    level: beginner
    category: technique
    order: 8
    videoPath: tuba/up-to-the-b-flat-in-the-staff.mp4
    thumbPath: tuba/up-to-the-b-flat-in-the-staff.jpg
    description: "Three new notes complete your first scale: G (1 and 2), A (2) and upper B♭ (open). G shares its fingering with low D, so your ear and slightly faster air must choose between them. Keep the mouthpiece resting lightly as you climb."
    practiceSteps:
      - "Sing F, G, A, B♭ at a comfortable pitch, then play them."
      - "Alternate low D and G with a rest before each note."
      - "Play B♭ major up and down, breathing every four notes."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: tuba-twinkle-twinkle-and-the-open-fifth
    instrument: tuba
    title: "Twinkle, Twinkle and the open fifth"
    level: beginner
    category: repertoire
    order: 9
    videoPath: tuba/twinkle-twinkle-and-the-open-fifth.mp4
    thumbPath: tuba/twinkle-twinkle-and-the-open-fifth.jpg
    description: "The first leap in this tune goes from low B♭ to F with no change of valves. Hear the higher note in your head before you move, then speed up the air a little. The next note, G, is the top of the tune."
    practiceSteps:
      - "Play two B♭s and two Fs until the leap works three times running."
      - "Add G, G, F and the steps back down to B♭."
      - "Play the whole song, breathing after each half note."
  - id: tuba-valve-oil-and-water-keys
    instrument: tuba
    title: "Valve oil and water keys"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: tuba/valve-oil-and-water-keys.mp4
    thumbPath: tuba/valve-oil-and-water-keys.jpg
    description: "A gurgle means that water has collected in the tubing, and a slow valve usually needs oil. Piston valves go back in only one way, so lift one at a time without turning it. If you have rotary valves, ask a teacher or repairer to show you the oiling points."
    practiceSteps:
      - "Open each water key over a cloth and blow through without buzzing."
      - "With an adult's help if you need it, add a few drops of valve oil and work the valves."
      - "Rinse the mouthpiece, wash your hands and lay the tuba safely in its case."
  - id: tuba-slurring-between-open-notes
    instrument: tuba
    title: "Slurring between open notes"
    level: beginner
    category: technique
    order: 11
    videoPath: tuba/slurring-between-open-notes.mp4
    thumbPath: tuba/slurring-between-open-notes.jpg
    description: 'Low B♭, F and upper B♭ are all open, and a lip slur joins them without the tongue. Think "oh" for the lower note and "oo" for the higher one. The air must keep moving through the change.'
    practiceSteps:
      - "Slide between a low and a high buzz on the mouthpiece."
      - "Slur from F down to low B♭ and back in slow half notes."
      - "Slur from F up to B♭, then settle on that upper note as a long tone."
    exercise:
      kind: longTone
      note: "Bb2"
      durationSec: 6
      dynamic: mf
  - id: tuba-a-bass-line-for-when-the-saints
    instrument: tuba
    title: "A bass line for When the Saints"
    level: beginner
    category: repertoire
    order: 12
    videoPath: tuba/a-bass-line-for-when-the-saints.mp4
    thumbPath: tuba/a-bass-line-for-when-the-saints.jpg
    description: "In a traditional jazz band the tuba plays the roots of the chords under the tune. You can accompany this song in B♭ with just B♭, E♭ and F. Your job is to keep the beat so clearly that others could walk to it."
    practiceSteps:
      - "Play the melody, which begins B♭, D, E♭, F."
      - "Sing it in your head while playing B♭ on beats one and three, moving to F or E♭ when the chord changes."
      - "Record the melody and play your bass line along with it."
  - id: tuba-down-to-low-a-a-flat-and-g
    instrument: tuba
    title: "Down to low A, A♭ and G"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: tuba/down-to-low-a-a-flat-and-g.mp4
    thumbPath: tuba/down-to-low-a-a-flat-and-g.jpg
    description: "Below low B♭ come A (2), A♭ (1) and G (1 and 2). Let your jaw drop a little and send a slower, wider stream of air. Keep the corners of your mouth in place so that your cheeks do not take over."
    practiceSteps:
      - "Step down from B♭ to G with one breath for each note."
      - "Check in a mirror that your corners stay still."
      - "Hold low G and listen for an even rumble."
    exercise:
      kind: longTone
      note: "G1"
      durationSec: 5
      dynamic: mf
  - id: tuba-a-flat-major-and-the-2-and-3-fingering
    instrument: tuba
    title: "A♭ major and the 2 and 3 fingering"
    level: beginner
    category: technique
    order: 14
    videoPath: tuba/a-flat-major-and-the-2-and-3-fingering.mp4
    thumbPath: tuba/a-flat-major-and-the-2-and-3-fingering.jpg
    description: "A♭ major has four flats and introduces D♭, played with valves 2 and 3. Your ring finger is usually the slow one, and a late valve makes a bump between notes. Keep it touching its button even when it is not needed."
    practiceSteps:
      - "Rock silently between C (1 and 3) and D♭ (2 and 3)."
      - "Play from low A♭ up to E♭ and back, then add F, G and upper A♭ (1)."
      - "Play the whole scale, moving the valves exactly on the beat."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: tuba-frere-jacques-with-deep-bells
    instrument: tuba
    title: "Frère Jacques with deep bells"
    level: beginner
    category: repertoire
    order: 15
    videoPath: tuba/frere-jacques-with-deep-bells.mp4
    thumbPath: tuba/frere-jacques-with-deep-bells.jpg
    description: "Start this round on low A♭ and most of it fits your new scale. For the closing bells, play A♭, the E♭ above, then A♭ again. A bell note begins firmly and fades while the pitch stays level."
    practiceSteps:
      - "Learn each short phrase separately, playing it twice."
      - "Practise the quick E♭, F, E♭, D♭ pattern at half speed."
      - "Play the round through and let the last three notes ring away."
  - id: tuba-loud-and-soft-without-blasting
    instrument: tuba
    title: "Loud and soft without blasting"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: tuba/loud-and-soft-without-blasting.mp4
    thumbPath: tuba/loud-and-soft-without-blasting.jpg
    description: "A good forte is a bigger version of your ordinary sound, made with more air rather than a harder tongue. For piano, use less air but keep it moving. If the tone turns into a rasp, come back one level."
    practiceSteps:
      - "Play F softly, at medium volume and loudly, with a rest after each."
      - "Do the same on low B♭ and notice how much sooner you need to breathe."
      - "Hold a soft F without letting it wobble."
    exercise:
      kind: longTone
      note: "F2"
      durationSec: 6
      dynamic: p
  - id: tuba-eighth-notes-that-stay-on-time
    instrument: tuba
    title: "Eighth notes that stay on time"
    level: beginner
    category: technique
    order: 17
    videoPath: tuba/eighth-notes-that-stay-on-time.mp4
    thumbPath: tuba/eighth-notes-that-stay-on-time.jpg
    description: 'Low notes take a moment to speak, so tuba players easily fall behind. Breathe in time during the beat before you play, and count "1 and 2 and" even through long notes. Use a lighter tongue as the notes get quicker.'
    practiceSteps:
      - "Clap eighth notes against a metronome at 60."
      - "Play two eighth notes on each step of B♭ major."
      - "Play the scale with one eighth note per step, breathing at the top."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 56
      noteValue: eighth
  - id: tuba-oom-pah-in-the-blue-danube
    instrument: tuba
    title: "Oom-pah in The Blue Danube"
    level: beginner
    category: repertoire
    order: 18
    videoPath: tuba/oom-pah-in-the-blue-danube.mp4
    thumbPath: tuba/oom-pah-in-the-blue-danube.jpg
    description: "In a waltz by Johann Strauss II, the bass gives the first beat and other instruments answer on two and three. Make each note round and bouncy, like a plucked double bass. The rests give you time for an easy breath."
    practiceSteps:
      - "Count in three and play low B♭ on beat one only."
      - "Alternate four bars of B♭ with four bars of F."
      - "Hum the waltz and tap its first beats, then play your pattern with the same lilt."
  - id: tuba-tuning-the-bottom-of-the-band
    instrument: tuba
    title: "Tuning the bottom of the band"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: tuba/tuning-the-bottom-of-the-band.mp4
    thumbPath: tuba/tuning-the-bottom-of-the-band.jpg
    description: "The band tunes upwards from the bass, so your pitch matters to everyone. Pull the main tuning slide out if you are sharp and push it in if you are flat. A cold tuba plays flat, so warm up before you move anything."
    practiceSteps:
      - "Play comfortable notes for five minutes."
      - "Hold upper B♭ with your best sound, and only then look at the reading."
      - "Move the main slide a little if needed and check again."
    exercise:
      kind: longTone
      note: "Bb2"
      durationSec: 8
      dynamic: mf
  - id: tuba-c-major-two-new-naturals
    instrument: tuba
    title: "C major: two new naturals"
    level: beginner
    category: technique
    order: 20
    videoPath: tuba/c-major-two-new-naturals.mp4
    thumbPath: tuba/c-major-two-new-naturals.jpg
    description: "C major swaps your familiar flats for E (valve 2) and B in the staff (1 and 2). The top C needs only valve 1, although low C needs 1 and 3. Read each note, because your fingers will want to play B♭ major."
    practiceSteps:
      - "Alternate E♭ and E, then upper B♭ and B, listening to the half steps."
      - "Play G, A, B, C with the air growing towards the top."
      - "Play the scale slowly in both directions."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: tuba-in-the-hall-of-the-mountain-king
    instrument: tuba
    title: "In the Hall of the Mountain King"
    level: beginner
    category: repertoire
    order: 21
    videoPath: tuba/in-the-hall-of-the-mountain-king.mp4
    thumbPath: tuba/in-the-hall-of-the-mountain-king.jpg
    description: "Grieg's tune creeps in on low instruments and grows into a chase. Try it in G minor, beginning on low G and climbing through A, B♭, C and D. Short, quiet notes still need enough air to have a clear pitch."
    practiceSteps:
      - "Play G natural minor, remembering B♭ and E♭."
      - "Tiptoe through G, A, B♭, C, D, B♭, D in separated notes."
      - "Repeat that opening three times, each a little louder and quicker."
    exercise:
      kind: scale
      key: "G"
      mode: naturalMinor
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: tuba-quick-breaths-in-a-bass-line
    instrument: tuba
    title: "Quick breaths in a bass line"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: tuba/quick-breaths-in-a-bass-line.mp4
    thumbPath: tuba/quick-breaths-in-a-bass-line.jpg
    description: "When there are no rests, take the time for a breath from the end of a note so that the next one starts on time. Top up while you still have air left. The last of a breath gives the least steady sound."
    practiceSteps:
      - "Mark a breath every two bars in a band part."
      - "Play it with a metronome, checking the note after each mark."
      - "Play B♭ major in eighth notes with two planned breaths and no lost time."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 69
      noteValue: eighth
  - id: tuba-e-flat-major-into-the-staff
    instrument: tuba
    title: "E♭ major into the staff"
    level: intermediate
    category: technique
    order: 2
    videoPath: tuba/e-flat-major-into-the-staff.mp4
    thumbPath: tuba/e-flat-major-into-the-staff.jpg
    description: "The upper part of E♭ major uses C (1), D (open) and E♭ (1). The natural notes of the tuba lie closer together here, so the right valves no longer guarantee the right pitch. Sing first, and let faster air do the lifting."
    practiceSteps:
      - "Buzz B♭, C, D, E♭ on the mouthpiece."
      - "Play those four notes slurred, then tongued."
      - "Play the full scale with the same broad tone at both ends."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 76
      noteValue: quarter
  - id: tuba-the-bass-of-pachelbels-canon
    instrument: tuba
    title: "The bass of Pachelbel's Canon"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: tuba/the-bass-of-pachelbels-canon.mp4
    thumbPath: tuba/the-bass-of-pachelbels-canon.jpg
    description: "The whole canon rests on eight repeated bass notes: D, A, B, F♯, G, D, G, A. F♯ is played with valves 2 and 3. Give the pattern a direction, with the final A leading back to D each time."
    practiceSteps:
      - "Play D major, using 2 and 3 for F♯ and valve 2 for the upper C♯."
      - "Play the eight bass notes from the D in the staff, one to each slow beat."
      - "Repeat them four times, changing the dynamic but never the tempo."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: tuba-why-low-c-needs-the-fourth-valve
    instrument: tuba
    title: "Why low C needs the fourth valve"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: tuba/why-low-c-needs-the-fourth-valve.mp4
    thumbPath: tuba/why-low-c-needs-the-fourth-valve.jpg
    description: "Valves 1 and 3 together are slightly too short, so low C and low F come out sharp. Use valve 4 for them, and 2 and 4 for low B and low E. On a three-valve tuba, lip these notes down or pull the first slide if it is within easy reach."
    practiceSteps:
      - "Compare low C on 1 and 3 with valve 4, if you have one."
      - "Adjust the fourth slide, or your lips, until C sits in tune."
      - "Alternate B♭ and C until the corrected note is automatic."
    exercise:
      kind: longTone
      note: "C2"
      durationSec: 8
      dynamic: mf
  - id: tuba-two-octaves-from-low-f
    instrument: tuba
    title: "Two octaves from low F"
    level: intermediate
    category: technique
    order: 5
    videoPath: tuba/two-octaves-from-low-f.mp4
    thumbPath: tuba/two-octaves-from-low-f.jpg
    description: "Low F needs slow, wide air, while the F on the fourth line needs a much narrower, faster stream. Make that change gradually over the scale. Near the top, E takes valve 2 and F is open."
    practiceSteps:
      - "Play the lower octave from F on valve 4, or 1 and 3."
      - "Play the upper octave without pressing the mouthpiece harder."
      - "Join them, breathing at each F."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 72
      noteValue: quarter
  - id: tuba-march-bass-the-washington-post
    instrument: tuba
    title: "March bass: The Washington Post"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: tuba/march-bass-the-washington-post.mp4
    thumbPath: tuba/march-bass-the-washington-post.jpg
    description: "Sousa's march is in 6/8, felt as two beats in a bar. The bass mostly marks those beats, so equal note lengths matter as much as tempo. End each note by stopping the air, since a tongue stop adds a thud."
    practiceSteps:
      - "Alternate B♭ and F at 100, leaving a little space after each note."
      - "Play one strain of the tuba part while counting three eighth notes inside each beat."
      - "Record it and check that any runs lead back to the beat without dragging."
  - id: tuba-finding-the-centre-of-low-notes
    instrument: tuba
    title: "Finding the centre of low notes"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: tuba/finding-the-centre-of-low-notes.mp4
    thumbPath: tuba/finding-the-centre-of-low-notes.jpg
    description: "A low note can be bent a long way, but it rings best in one spot. Bending it on purpose teaches you where that spot is. You will often feel the tuba vibrate more when you arrive."
    practiceSteps:
      - "Hold low B♭, ease it flat with your jaw and let it rise again."
      - "Repeat on A, A♭ and G, stopping at the richest sound."
      - "Start low A♭ directly in that centre and hold it."
    exercise:
      kind: longTone
      note: "Ab1"
      durationSec: 8
      dynamic: mf
  - id: tuba-chromatic-fingers-on-long-valves
    instrument: tuba
    title: "Chromatic fingers on long valves"
    level: intermediate
    category: technique
    order: 8
    videoPath: tuba/chromatic-fingers-on-long-valves.mp4
    thumbPath: tuba/chromatic-fingers-on-long-valves.jpg
    description: "Tuba valves have a long way to travel, so they need a quick, complete stroke even in slow music. The chromatic scale exposes any finger that arrives late. Grouping it in threes gives you regular points to aim for."
    practiceSteps:
      - "Finger from low B♭ to F silently, using 2 and 4, or all three valves, for B."
      - "Slur the octave in groups of three and repeat any change that bubbles."
      - "Tongue the whole scale in even eighth notes."
    exercise:
      kind: scale
      key: "Bb"
      mode: chromatic
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: tuba-a-waltz-for-saint-saenss-elephant
    instrument: tuba
    title: "A waltz for Saint-Saëns's Elephant"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: tuba/a-waltz-for-saint-saenss-elephant.mp4
    thumbPath: tuba/a-waltz-for-saint-saenss-elephant.jpg
    description: "The Elephant, from The Carnival of the Animals, is a double bass solo in E♭ major and 3/8 time. The joke works best when the elephant dances gracefully. Give weight to the first beat and lift the other two."
    practiceSteps:
      - "Play E♭ major with a gentle stress on every third note."
      - "Speak the rhythm of the opening eight bars before playing them."
      - "Play the theme with one pulse in a bar and clear, light quick notes."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: tuba-soft-entrances-that-speak
    instrument: tuba
    title: "Soft entrances that speak"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: tuba/soft-entrances-that-speak.mp4
    thumbPath: tuba/soft-entrances-that-speak.jpg
    description: "A quiet note fails when you hold the air back and then push. Breathe in tempo and turn the air straight round, with the lips already close enough to vibrate. Starting without the tongue shows whether the air is doing its job."
    practiceSteps:
      - 'Begin five soft Fs with "hoh", removing the mouthpiece from your lips between them.'
      - 'Add the lightest "doh" to the same start.'
      - "Count four silent beats and enter on a soft low B♭."
    exercise:
      kind: longTone
      note: "Bb1"
      durationSec: 10
      dynamic: p
  - id: tuba-lip-slurs-through-four-partials
    instrument: tuba
    title: "Lip slurs through four partials"
    level: intermediate
    category: technique
    order: 11
    videoPath: tuba/lip-slurs-through-four-partials.mp4
    thumbPath: tuba/lip-slurs-through-four-partials.jpg
    description: "The natural notes on one fingering are called partials, and the open ones include B♭, F, B♭ and D. Downward slurs on tuba tend to land with a bump when the jaw drops too far. Make the smallest change that works."
    practiceSteps:
      - "Slur up through the four open notes and back in quarter notes."
      - "Repeat on valve 2, valve 1, then 1 and 2."
      - "Play each set in eighth notes, keeping the lowest note as smooth as the rest."
  - id: tuba-dvoraks-largo-as-a-tuba-song
    instrument: tuba
    title: "Dvořák's Largo as a tuba song"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: tuba/dvoraks-largo-as-a-tuba-song.mp4
    thumbPath: tuba/dvoraks-largo-as-a-tuba-song.jpg
    description: "The cor anglais melody from the New World Symphony lets you practise being the singer. In B♭ major it begins D, F, F, then D, C, B♭. Fill out the dotted notes and treat each breath as a comma in a sentence."
    practiceSteps:
      - "Sing the first four bars and mark where you breathe."
      - "Play them from the D in the staff, joining every note."
      - "Hold that D softly, lipping it up if it sits flat."
    exercise:
      kind: longTone
      note: "D3"
      durationSec: 10
      dynamic: p
  - id: tuba-tuning-roots-and-fifths
    instrument: tuba
    title: "Tuning roots and fifths"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: tuba/tuning-roots-and-fifths.mp4
    thumbPath: tuba/tuning-roots-and-fifths.jpg
    description: "When two notes are slightly out of tune you hear a pulsing, called beats. The tuba usually has the root of the chord, so it must stay still while others adjust. When you have the fifth, move gently until the pulsing stops."
    practiceSteps:
      - "Play B♭ against a sustained B♭ from a keyboard or a friend."
      - "Move to F and bend it until the two sounds settle."
      - "Hold F alone and keep the pitch level to the end of the breath."
    exercise:
      kind: longTone
      note: "F2"
      durationSec: 12
      dynamic: mf
  - id: tuba-minor-bass-lines-in-c
    instrument: tuba
    title: "Minor bass lines in C"
    level: intermediate
    category: technique
    order: 14
    videoPath: tuba/minor-bass-lines-in-c.mp4
    thumbPath: tuba/minor-bass-lines-in-c.jpg
    description: "C harmonic minor has E♭ and A♭ but raises B♭ to B natural. That B pulls strongly up to C, which is why bass lines use it before an arrival. The wide step from A♭ to B needs to be heard before it is played."
    practiceSteps:
      - "Play G, A♭, B, C slowly, using 1 and 2, then 1, then 1 and 2, then 1."
      - "Make up a four-bar bass line that ends G, B, C."
      - "Play the scale with an even tone across the wide step."
    exercise:
      kind: scale
      key: "C"
      mode: harmonicMinor
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: tuba-the-opening-of-holsts-first-suite
    instrument: tuba
    title: "The opening of Holst's First Suite"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: tuba/the-opening-of-holsts-first-suite.mp4
    thumbPath: tuba/the-opening-of-holsts-first-suite.jpg
    description: "The Chaconne of the First Suite in E♭ begins with low instruments alone, playing an eight-bar theme. Everything in the movement grows from this line. It starts on an upbeat, so lead across the bar line rather than sitting on each note."
    practiceSteps:
      - "Sing the theme in a steady three."
      - "Practise each leap slurred, keeping the lower note as warm as the upper."
      - "Play it quietly with one planned breath, then try a different breathing point."
  - id: tuba-crescendos-with-a-level-pitch
    instrument: tuba
    title: "Crescendos with a level pitch"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: tuba/crescendos-with-a-level-pitch.mp4
    thumbPath: tuba/crescendos-with-a-level-pitch.jpg
    description: "As you get louder the lips must let more air through without losing their shape. As you fade, the air must keep its speed or the note sags. Plan to spend most of your breath at the loudest point."
    practiceSteps:
      - "Grow for four counts on upper B♭ and fade for four."
      - "Repeat with a tuner and notice which half drifts."
      - "Hold the note at a steady forte with no rasp."
    exercise:
      kind: longTone
      note: "Bb2"
      durationSec: 8
      dynamic: f
  - id: tuba-octave-leaps-in-g-major
    instrument: tuba
    title: "Octave leaps in G major"
    level: intermediate
    category: technique
    order: 17
    videoPath: tuba/octave-leaps-in-g-major.mp4
    thumbPath: tuba/octave-leaps-in-g-major.jpg
    description: 'Bass lines often jump an octave, and there is no time to reset the mouthpiece. Keep contact with the rim and let the jaw and vowel change, from "aw" below to "oo" above. Blow into the lower note so that it is not late.'
    practiceSteps:
      - "Play low G and the G above, both on 1 and 2, in half notes."
      - "Leap the octave on each note from G up to D."
      - "Play G major from low G, with F♯ on 2 and 3, on one mouthpiece setting."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: tuba-walking-under-a-twelve-bar-blues
    instrument: tuba
    title: "Walking under a twelve-bar blues"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: tuba/walking-under-a-twelve-bar-blues.mp4
    thumbPath: tuba/walking-under-a-twelve-bar-blues.jpg
    description: "Many traditional blues songs repeat one pattern of three chords over twelve bars. A walking bass plays one note on each beat and lands on the root when the chord changes. In B♭, the three roots are B♭, E♭ and F."
    practiceSteps:
      - "Play roots for four bars of B♭, two of E♭, two of B♭, two of F and two of B♭."
      - "Walk B♭, D, F, G, then move that shape to E♭ and F."
      - 'Play twelve bars with long "doom" notes and a slight lean on beats two and four.'
  - id: tuba-reaching-the-top-of-the-staff
    instrument: tuba
    title: "Reaching the top of the staff"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: tuba/reaching-the-top-of-the-staff.mp4
    thumbPath: tuba/reaching-the-top-of-the-staff.jpg
    description: "G (1 and 2), A (2) and B♭ (open) take you to the top of the bass staff and just beyond it. They need less air than low notes, but it must travel faster. Build them in short visits, and stop if you find yourself pressing or straining."
    practiceSteps:
      - "Slur from fourth-line F to G and back, then rest."
      - "Add A and B♭ only when G feels easy."
      - "Play two octaves of B♭ major and finish with some gentle low notes."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 2
      tempo: 69
      noteValue: quarter
  - id: tuba-staccato-tenuto-and-marcato
    instrument: tuba
    title: "Staccato, tenuto and marcato"
    level: intermediate
    category: technique
    order: 20
    videoPath: tuba/staccato-tenuto-and-marcato.mp4
    thumbPath: tuba/staccato-tenuto-and-marcato.jpg
    description: "From the back of a hall, tuba articulations blur together unless you make them very distinct. Staccato is short but resonant, tenuto lasts its full value, and marcato starts with extra air. None of them needs a harder tongue."
    practiceSteps:
      - "Play four Fs in each style and record them from across the room."
      - "Listen back and exaggerate whichever style is least clear."
      - "Play D♭ major, with G♭ on 2 and 3, once in each style."
    exercise:
      kind: scale
      key: "Db"
      mode: major
      octaves: 1
      tempo: 84
      noteValue: quarter
  - id: tuba-dies-irae-from-berlioz
    instrument: tuba
    title: "Dies irae from Berlioz"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: tuba/dies-irae-from-berlioz.mp4
    thumbPath: tuba/dies-irae-from-berlioz.jpg
    description: "In the finale of the Symphonie fantastique, an old funeral chant sounds beneath tolling bells. Berlioz wrote it for low winds including ophicleides, whose parts tubas now play. Each note should be a solid block that keeps its strength to the end."
    practiceSteps:
      - "Play E♭, D, E♭, C, D, B♭, C, C in slow, equal notes."
      - "Breathe every two notes without delaying the next one."
      - "Hold C at forte and check that it does not fade."
    exercise:
      kind: longTone
      note: "C3"
      durationSec: 8
      dynamic: f
  - id: tuba-air-planning-for-long-low-phrases
    instrument: tuba
    title: "Air planning for long low phrases"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: tuba/air-planning-for-long-low-phrases.mp4
    thumbPath: tuba/air-planning-for-long-low-phrases.jpg
    description: "A loud low note may empty your lungs in a few seconds, however well you play. Measure how long your air really lasts, then place breaths before you need them. In a section, agree to breathe in different places so that the line sounds unbroken."
    practiceSteps:
      - "Time a comfortable low F at piano and at forte, resting between them."
      - "Use those times to mark breaths in a slow band or orchestral part."
      - "Practise leaving a held F and slipping back in without an accent."
    exercise:
      kind: longTone
      note: "F1"
      durationSec: 10
      dynamic: mp
  - id: tuba-fingerings-below-low-e
    instrument: tuba
    title: "Fingerings below low E"
    level: advanced
    category: technique
    order: 2
    videoPath: tuba/fingerings-below-low-e.mp4
    thumbPath: tuba/fingerings-below-low-e.jpg
    description: "On a non-compensating tuba, fourth-valve combinations grow sharper as you descend. Low E♭ often works on 1, 2 and 4, and D on 2, 3 and 4, but instruments differ. A compensating tuba adds the extra tubing for you, so E♭ is 1 and 4."
    practiceSteps:
      - "Play E♭ an octave higher to fix the pitch in your ear."
      - "Try fingerings and slide pulls for low E♭ and D with a tuner, and write down the best."
      - "Hold low E♭ on your chosen fingering, or low E if you have only three valves."
    exercise:
      kind: longTone
      note: "Eb1"
      durationSec: 6
      dynamic: mf
  - id: tuba-wagners-meistersinger-prelude
    instrument: tuba
    title: "Wagner's Meistersinger Prelude"
    level: advanced
    category: repertoire
    order: 3
    videoPath: tuba/wagners-meistersinger-prelude.mp4
    thumbPath: tuba/wagners-meistersinger-prelude.jpg
    description: "Where Wagner combines his themes, the tuba carries the masters' march underneath the orchestra. It needs to be broad and clearly spoken without becoming heavy. Keep the eighth notes moving, especially after a long note or a breath."
    practiceSteps:
      - "Play C major from low C with a sustained, marked stroke."
      - "Practise the solo with every long note divided into eighth notes."
      - "Restore the written rhythm and work on the trill separately with quick, even valves."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 80
      noteValue: quarter
  - id: tuba-pedal-b-flat-and-false-tones
    instrument: tuba
    title: "Pedal B♭ and false tones"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: tuba/pedal-b-flat-and-false-tones.mp4
    thumbPath: tuba/pedal-b-flat-and-false-tones.jpg
    description: 'Pedal B♭, an octave under your usual low B♭, is the fundamental of the open tube. Many tubas also give a "false tone" near low E♭ with no valves down, and adding valves lowers it. Both need a very loose centre to the lips and unhurried air.'
    practiceSteps:
      - "Relax down from open low B♭ and look for the false E♭."
      - "Add valves to descend by half steps, breathing normally between tries."
      - "Try the open pedal for a few seconds, then return to the middle register."
  - id: tuba-double-tonguing-with-doh-goh
    instrument: tuba
    title: 'Double tonguing with "doh-goh"'
    level: advanced
    category: technique
    order: 5
    videoPath: tuba/double-tonguing-with-doh-goh.mp4
    thumbPath: tuba/double-tonguing-with-doh-goh.jpg
    description: 'The back of the tongue can start notes too, which lets you alternate two syllables at speed. On tuba, "doh-goh" interrupts the air less than "tee-kee". The "goh" is weaker at first, so give it most of the practice.'
    practiceSteps:
      - 'Play eight slow Fs using only "goh".'
      - "Alternate the syllables until a recording cannot tell them apart."
      - "Double tongue B♭ major, first with two notes per pitch and then with one."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 132
      noteValue: eighth
  - id: tuba-mahlers-frere-jacques-in-minor
    instrument: tuba
    title: "Mahler's Frère Jacques in minor"
    level: advanced
    category: repertoire
    order: 6
    videoPath: tuba/mahlers-frere-jacques-in-minor.mp4
    thumbPath: tuba/mahlers-frere-jacques-in-minor.jpg
    description: "In the slow movement of Mahler's First Symphony, the tuba joins a hushed round in D minor. The difficulty is restraint: a smooth line, an exact pulse and no swelling on single notes. Match the mood of the double bass that begins it."
    practiceSteps:
      - "Play D natural minor as quietly as you can with a clear tone."
      - "Imagine the timpani's steady tread for two bars before you enter."
      - "Record the solo and listen for any note that sticks out."
    exercise:
      kind: scale
      key: "D"
      mode: naturalMinor
      octaves: 1
      tempo: 56
      noteValue: quarter
  - id: tuba-tuning-with-the-first-slide
    instrument: tuba
    title: "Tuning with the first slide"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: tuba/tuning-with-the-first-slide.mp4
    thumbPath: tuba/tuning-with-the-first-slide.jpg
    description: "On many front-action tubas, your left hand can move the first slide while you play. Notes on 1 and 2 tend to need it out, while the C in the staff often needs it in. Moving the slide keeps the tone centred in a way that heavy lipping cannot."
    practiceSteps:
      - "Check that the slide moves freely and that the tuba is secure without your left hand."
      - "Chart the tuning of G, A♭, C and E♭ in the staff, using lips or other fingerings if the slide is out of reach."
      - "Hold bottom-line G with your correction ready before the note starts."
    exercise:
      kind: longTone
      note: "G2"
      durationSec: 14
      dynamic: mf
  - id: tuba-sharp-keys-for-orchestral-parts
    instrument: tuba
    title: "Sharp keys for orchestral parts"
    level: advanced
    category: technique
    order: 8
    videoPath: tuba/sharp-keys-for-orchestral-parts.mp4
    thumbPath: tuba/sharp-keys-for-orchestral-parts.jpg
    description: "String sections favour keys that band tubists seldom meet. E major brings four sharps and frequent use of valves 2 and 3. Learn G♯ and D♯ by their own names instead of translating them into flats."
    practiceSteps:
      - "Name and finger E major from low E, on 2 and 4 or all three valves."
      - "Play it in thirds, repeating any awkward pair in dotted rhythms."
      - "Play two octaves evenly, listening for sharpness on the lowest E and B."
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 2
      tempo: 88
      noteValue: eighth
  - id: tuba-ride-of-the-valkyries-from-below
    instrument: tuba
    title: "Ride of the Valkyries from below"
    level: advanced
    category: repertoire
    order: 9
    videoPath: tuba/ride-of-the-valkyries-from-below.mp4
    thumbPath: tuba/ride-of-the-valkyries-from-below.jpg
    description: "Wagner's 9/8 figure loses its gallop if the dotted rhythm relaxes. Put the weight on the first note of each dotted group and keep the short note audible. Releasing the long notes a little early buys the air for the next figure."
    practiceSteps:
      - "Speak the rhythm over a click that marks all the eighth notes."
      - "Play it on one pitch, then on the notes of a B major arpeggio."
      - "Play the excerpt at mezzo forte, adding volume only while the rhythm holds."
    exercise:
      kind: scale
      key: "B"
      mode: major
      octaves: 1
      tempo: 80
      noteValue: eighth
  - id: tuba-a-singing-sound-above-the-staff
    instrument: tuba
    title: "A singing sound above the staff"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: tuba/a-singing-sound-above-the-staff.mp4
    thumbPath: tuba/a-singing-sound-above-the-staff.jpg
    description: "High tuba notes have so little space between partials that accuracy depends on your ear. Carry an easy melody upwards one key at a time so that the tone comes with you. Rest for as long as you play."
    practiceSteps:
      - "Play a simple song that peaks on the B♭ above the staff."
      - "Move it up a half step at a time, stopping before the sound tightens."
      - "Hold middle C on valve 1 with a relaxed, vocal tone."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 8
      dynamic: mf
  - id: tuba-legato-across-two-octaves
    instrument: tuba
    title: "Legato across two octaves"
    level: advanced
    category: technique
    order: 11
    videoPath: tuba/legato-across-two-octaves.mp4
    thumbPath: tuba/legato-across-two-octaves.jpg
    description: "In a wide slur the lips must keep vibrating between the two notes. If they stop, you hear a gap; if they move too slowly, you hear the partials in between. Stay on the first note for its full length, then change quickly."
    practiceSteps:
      - "Buzz a slow slide from low A♭ to the A♭ above, then speed up the slide."
      - "Slur an A♭ major arpeggio over two octaves, then leave out its middle notes."
      - "Play the scale with the same unbroken connection."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: eighth
  - id: tuba-fafner-the-dragon-in-siegfried
    instrument: tuba
    title: "Fafner the dragon in Siegfried"
    level: advanced
    category: repertoire
    order: 12
    videoPath: tuba/fafner-the-dragon-in-siegfried.mp4
    thumbPath: tuba/fafner-the-dragon-in-siegfried.jpg
    description: "Wagner paints the sleeping dragon with slow, coiling lines at the bottom of the tuba. The menace comes from clear pitches and controlled swells rather than sheer volume. You will need many breaths, so make them part of the creature's character."
    practiceSteps:
      - "Learn a phrase from the Act 2 prelude an octave higher."
      - "Return to the written octave and check each note against a keyboard."
      - "Hold low F♯ softly, then add the swells to the phrase."
    exercise:
      kind: longTone
      note: "F#1"
      durationSec: 10
      dynamic: p
  - id: tuba-fortissimo-that-supports-the-brass
    instrument: tuba
    title: "Fortissimo that supports the brass"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: tuba/fortissimo-that-supports-the-brass.mp4
    thumbPath: tuba/fortissimo-that-supports-the-brass.jpg
    description: "A tuba that turns harsh stops sounding like a bass and leaves the chord without a floor. Keep the jaw open and the start of the note simple, letting the quantity of air create the volume. Work in short bursts, and use musicians' earplugs in a small room."
    practiceSteps:
      - "Play low B♭ at mezzo forte and remember its colour."
      - "Go up one dynamic at a time, stepping back when the colour changes."
      - "Hold your best fortissimo briefly, then rest for half a minute."
    exercise:
      kind: longTone
      note: "Bb1"
      durationSec: 5
      dynamic: ff
  - id: tuba-clear-runs-in-the-lowest-octave
    instrument: tuba
    title: "Clear runs in the lowest octave"
    level: advanced
    category: technique
    order: 14
    videoPath: tuba/clear-runs-in-the-lowest-octave.mp4
    thumbPath: tuba/clear-runs-in-the-lowest-octave.jpg
    description: "Fast low notes have very few vibrations in which to show their pitch. Playing them shorter only makes more noise, so keep them long and let a precise tongue separate them. The valves must be fully down before each note begins."
    practiceSteps:
      - "Slur from low F up to C and back until every pitch is audible."
      - 'Add a firm "doh" without shortening the notes.'
      - "Play the chromatic scale, raising the tempo only after three clear runs."
    exercise:
      kind: scale
      key: "F"
      mode: chromatic
      octaves: 2
      tempo: 96
      noteValue: eighth
  - id: tuba-berliozs-hungarian-march
    instrument: tuba
    title: "Berlioz's Hungarian March"
    level: advanced
    category: repertoire
    order: 15
    videoPath: tuba/berliozs-hungarian-march.mp4
    thumbPath: tuba/berliozs-hungarian-march.jpg
    description: "This march from The Damnation of Faust is a regular audition test of rhythm and clarity. Its running bass passages must drive forward while every note keeps the same size. Count the rests as strictly as the notes."
    practiceSteps:
      - "Prepare with A harmonic minor in crisp eighth notes."
      - "Split each run into groups that end on a beat, then join them."
      - "Play the excerpt with a metronome, taking each breath in tempo."
    exercise:
      kind: scale
      key: "A"
      mode: harmonicMinor
      octaves: 2
      tempo: 104
      noteValue: eighth
  - id: tuba-fading-to-nothing-on-a-low-chord
    instrument: tuba
    title: "Fading to nothing on a low chord"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: tuba/fading-to-nothing-on-a-low-chord.mp4
    thumbPath: tuba/fading-to-nothing-on-a-low-chord.jpg
    description: "At the end of a quiet piece the tuba is often the note everyone is leaning on. As you fade, let the opening between the lips become smaller while the air keeps flowing. Finish with an open throat so that the sound stops without a bump."
    practiceSteps:
      - "Fade upper B♭ until the buzz stops, noticing how soft you got."
      - "Repeat on F and low B♭, trying to stay audible one beat longer."
      - "Hold a very soft E♭ with a level pitch."
    exercise:
      kind: longTone
      note: "Eb2"
      durationSec: 18
      dynamic: pp
  - id: tuba-singing-and-playing-at-once
    instrument: tuba
    title: "Singing and playing at once"
    level: advanced
    category: technique
    order: 17
    videoPath: tuba/singing-and-playing-at-once.mp4
    thumbPath: tuba/singing-and-playing-at-once.jpg
    description: "Multiphonics are made by humming one pitch while your lips buzz another. The tuba suits them because most voices lie comfortably above its notes. Keep the played note gentle, since the voice is the weaker partner."
    practiceSteps:
      - "Sing a comfortable F through the tuba without buzzing."
      - "Play B♭ and add that sung F above it, stopping if your throat tires."
      - "Slide the voice slowly until the chord stops pulsing."
  - id: tuba-bachs-first-cello-suite-sarabande
    instrument: tuba
    title: "Bach's First Cello Suite: Sarabande"
    level: advanced
    category: repertoire
    order: 18
    videoPath: tuba/bachs-first-cello-suite-sarabande.mp4
    thumbPath: tuba/bachs-first-cello-suite-sarabande.jpg
    description: "A sarabande is a slow dance in three that often leans on the second beat. This one, in G major, has chords that a tuba must spread from the bottom up. Play it an octave below the cello, moving any notes that are too low back up, and use the harmony to decide where to breathe."
    practiceSteps:
      - "Play only the lowest note of each chord to hear the bass line."
      - "Add the chord notes as unhurried grace notes."
      - "Play the first half, breathing where one idea hands over to the next."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 2
      tempo: 60
      noteValue: eighth
  - id: tuba-reading-parts-made-for-other-tubas
    instrument: tuba
    title: "Reading parts made for other tubas"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: tuba/reading-parts-made-for-other-tubas.mp4
    thumbPath: tuba/reading-parts-made-for-other-tubas.jpg
    description: "Orchestral tuba parts are normally at concert pitch whichever tuba you hold, so the fingerings are your business. British brass band parts are different: BB♭ bass is written in treble clef, two octaves and a tone above its sound. Written middle C is therefore your open low B♭."
    practiceSteps:
      - "Write a treble-clef C major scale and play it with your B♭ major fingerings."
      - "Read a simple treble-clef hymn in the same way."
      - "Picture written D major while you play a sounding C major scale."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 80
      noteValue: eighth
  - id: tuba-triple-tonguing-for-bass-runs
    instrument: tuba
    title: "Triple tonguing for bass runs"
    level: advanced
    category: technique
    order: 20
    videoPath: tuba/triple-tonguing-for-bass-runs.mp4
    thumbPath: tuba/triple-tonguing-for-bass-runs.jpg
    description: 'Fast triplets can be tongued "doh-doh-goh" or "doh-goh-doh". Choose one and keep it until it is automatic. The usual fault is a small gap after each group, so aim the third note at the next beat.'
    practiceSteps:
      - "Speak continuous triplets with a metronome at 80."
      - "Play one triplet on every note of E♭ major."
      - "Move the pattern down towards low B♭, slowing wherever the pitch becomes unclear."
  - id: tuba-bydo-the-ox-cart-on-a-big-tuba
    instrument: tuba
    title: "Bydło: the ox cart on a big tuba"
    level: advanced
    category: repertoire
    order: 21
    videoPath: tuba/bydo-the-ox-cart-on-a-big-tuba.mp4
    thumbPath: tuba/bydo-the-ox-cart-on-a-big-tuba.jpg
    description: "Mussorgsky's piano piece in G♯ minor pictures a heavy cart rolling past. In Ravel's orchestration the solo lies so high that players usually take a smaller tuba or a euphonium. On BB♭ tuba, learn it an octave lower and concentrate on its weary, sustained line."
    practiceSteps:
      - "Play G♯ natural minor slowly, with every note connected."
      - "Sing the melody over a plodding eighth-note pulse."
      - "Play it down the octave, arriving on the highest note without a lunge."
    exercise:
      kind: scale
      key: "G#"
      mode: naturalMinor
      octaves: 2
      tempo: 66
      noteValue: quarter
