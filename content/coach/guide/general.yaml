instruments: [flute, oboe, clarinet, saxophone, trumpet, horn, trombone, euphonium, tuba, bassoon]
entries:
  - topic: practice-amount
    answer: >-
      A little on most days beats a lot once a week.
    levels:
      beginner: >-
        Fifteen to twenty minutes on five days a week is plenty, and ten is fine for a young child.
      intermediate: >-
        Aim for thirty to forty-five minutes on five or six days a week, with short rests.
      advanced: >-
        An hour or two on six days a week is typical, split into sessions of under an hour.
    why: >-
      Skill settles between sessions, and tired muscles learn bad habits.
    more: >-
      One day off a week does you good, and a missed day costs nothing. You can change your daily
      target in Settings.

  - topic: practice-habit
    answer: >-
      Tie practice to something that you already do every day, such as getting home or clearing up
      after dinner. Keep the stand up and the music open, and promise yourself just five minutes. On
      a busy day, that counts.
    why: >-
      Starting is the hard part, and a fixed cue saves you from deciding each time.
    more: >-
      Finish by noting the first thing to do tomorrow. With a child, a regular time, a choice of
      tune and a listener work better than reminders.
    exercise: longTone

  - topic: practice-method
    answer: >-
      Pick one small thing to fix, play it slowly enough to get it right, and repeat until you have
      three good ones in a row. Then put it back into the phrase. Give each session a warm-up, one
      technical job and some music.
    why: >-
      You learn whatever you repeat, mistakes included, so playing from the top each time mostly
      rehearses the easy bars.
    more: >-
      Switch tasks every few minutes and come back to them. Record yourself once a week and listen
      for just one thing.

  - topic: new-piece
    answer: >-
      Listen to it with the music in front of you, then check the key, the time signature and the
      repeats. Clap the tricky rhythms, mark your breaths, and learn it a few bars at a time,
      slowly, starting with the hardest part.
    why: >-
      First attempts stick, so a slow, correct one saves days of unlearning.
    more: >-
      Try working backwards from the end, so that you always play towards something familiar. Put
      the dynamics in from the first day.

  - topic: motivation
    answer: >-
      That happens to every player, and it does not mean that you should stop. For this week, make
      practice short and play something that you really like. Set one small goal, and find someone
      to play with or for.
    why: >-
      Motivation usually follows progress and company, so it returns faster after an easy win than
      after a long slog.
    more: >-
      Record a tune today and again in a month. If it still feels like a chore, tell your teacher; a
      change of music or group often helps, and a short break is allowed.

  - topic: plateau
    answer: >-
      Plateaus are normal, and they often come just as your ear gets ahead of your playing. Choose
      one narrow goal for two weeks, slow it down, and record it at the start and the end.
    why: >-
      Repeating the same routine keeps what you have but adds little, and daily gains are too small
      to notice.
    more: >-
      Change one thing: a new key, a new style or one lesson with a different teacher. Have the
      instrument checked too, as a small fault can feel like your own.
    exercise: scale

  - topic: confidence
    answer: >-
      Feeling behind is very common, and it says little about how you will play in a year. Compare
      yourself with your own recording from last month. Pick one passage, get it really good, and
      ask your teacher what to work on next.
    why: >-
      You hear every one of your own slips and only other people's best moments, and they may simply
      have played for longer.
    more: >-
      Write down one thing that went well after each practice. If somebody is being unkind about
      your playing, tell a teacher or another adult you trust.

  - topic: bad-day
    answer: >-
      Everyone has days when nothing works. Check the instrument quickly, play a few soft, easy
      notes, then do something gentle or stop early. It is usually back tomorrow.
    why: >-
      Sleep, thirst, the room and yesterday's playing all change how it feels, and forcing builds
      habits that you will have to undo.
    more: >-
      Do not change your technique or equipment because of one day. If it lasts more than a week,
      ask a teacher to listen.
    exercise: longTone

  - topic: returning
    answer: >-
      Welcome back. Have the instrument serviced, then start with ten to fifteen minutes a day of
      long tones, slow scales and tunes you remember, all in the middle range. Stop while you still
      feel fresh.
    why: >-
      Your fingers and ear remember far more than your lips do, so it is easy to overdo the first
      weeks.
    more: >-
      Add about five minutes each week, and expect a couple of months before your stamina feels
      familiar. A community band and a lesson or two will speed things up.
    exercise: longTone
    lessonWords: [long tone, steady note]

  - topic: starting-out
    answer: >-
      You can start at any age. Begin with how to hold the instrument and make one steady note, then
      add a note or two each week, in ten to fifteen minutes a day. Most people play simple tunes
      within a month and can join a beginners' band within a year.
    why: >-
      Regular, careful practice counts for much more than age or talent.
    more: >-
      Follow the beginner lessons in order, and take a few with a teacher early on if you can, so
      that good habits start first.
    exercise: longTone
    lessonWords: [first sound, first buzz, first note, buzz]

  - topic: teacher
    answer: >-
      You can get a long way on your own with lessons, recordings and a mirror, but a teacher sees
      what you cannot. Even one lesson a month, in person or online, is worth it, above all at the
      start.
    why: >-
      Habits of posture and embouchure are easy to prevent and slow to undo.
    more: >-
      Ask a school, band or music shop for someone who plays your instrument, and take a trial
      lesson. For a child, a parent should arrange it.

  - topic: joining-band
    answer: >-
      Join sooner than you feel ready. Look for a school, community or training band, ask what
      standard they expect and sit in on a rehearsal. Take a pencil, and leave out what you cannot
      play yet while you keep counting.
    why: >-
      Playing with others improves your reading, rhythm and tuning faster than anything else.
    more: >-
      A few scales and simple rhythms are enough for most training bands. Duets with a friend are a
      good first step.

  - topic: nerves
    answer: >-
      Nerves are normal, and they get easier with rehearsal. Before you play, breathe in for four
      and out for six a few times, hear your first phrase, and think about the music instead of the
      listeners. Play it to one friendly person first, then to a few.
    why: >-
      Adrenaline causes the shakes and the quick breathing. A long breath out settles it, and each
      small performance makes it more familiar.
    more: >-
      Practise starting cold, once, with no second try. Listeners notice far less than you do. If
      the worry spills into the rest of life, talk to someone you trust.
    exercise: longTone

  - topic: auditions
    answer: >-
      Read the requirements and split your time between the pieces, the scales and sight-reading.
      Fix the hardest bars slowly first. In the last two weeks, give a mock audition every few days,
      straight through, and record it.
    why: >-
      Panels listen for tone, steady rhythm and tuning before speed, and you get only one try.
    more: >-
      Practise the scales in a random order. On the day, warm up lightly, take a breath to hear the
      tempo, and keep going after any slip.
    exercise: scale
    lessonWords: [audition]

  - topic: exams
    answer: >-
      Check the current syllabus, and give every section some time each week: pieces, scales,
      sight-reading and ear tests. Aim to have the pieces ready a month early, then do full mock
      exams.
    why: >-
      Scales and the short tests are the marks most often lost, and the easiest to win back.
    more: >-
      Draw scales from a jar at random, and rehearse with your accompanist more than once. Examiners
      reward keeping going.
    exercise: scale

  - topic: contests
    answer: >-
      Mark the exposed and difficult bars of your part and get them secure, slowly, in the first
      weeks. Then practise with a recording so that you know who you play with. Spend the last
      fortnight on full run-throughs, and play lightly the day before.
    why: >-
      Adjudicators hear tuning, balance, and starting and stopping together before they hear any one
      player's brilliance.
    more: >-
      Hold sectionals to agree breaths and note lengths, and tune the long chords from the bass
      upwards. Record a run and fix the three most obvious things.
    exercise: longTone

  - topic: concert-day
    answer: >-
      Play lightly the day before, and pack your instrument, music, spares and water that night. On
      the day, eat something plain, arrive early, warm up gently and go over the openings slowly. Do
      not cram.
    why: >-
      You cannot add skill in the last day, but you can use up your lips.
    more: >-
      Change nothing about your equipment. If a passage is not ready, simplify it and keep the
      rhythm.
    exercise: longTone

  - topic: mistakes
    answer: >-
      Keep the beat and carry on from the next note or bar that you can find, without making a face.
      In practice, do the opposite: stop, find the exact two notes that go wrong, and play them
      slowly until they are right three times running.
    why: >-
      Listeners notice a stop much more than a wrong note, and a repeated mistake has simply been
      learned.
    more: >-
      Pencil in a reminder whenever you miss something twice. Once a day, play straight through with
      no stopping, to practise recovering.

  - topic: sight-reading
    answer: >-
      Before you play, check the key, the time signature and the hardest rhythm, and choose a tempo
      that suits that bar. Then keep going whatever happens. Read something new and easy for five
      minutes every day.
    why: >-
      Good readers see patterns, such as scales and familiar rhythms, and look a beat or two ahead.
    more: >-
      Use music well below your level, and play it only once or twice. Duets are ideal, because they
      will not wait for you.
    exercise: scale
    lessonWords: [sight-read]

  - topic: reading-notes
    answer: >-
      Learn a few landmark notes and step from them. In treble clef, the lines from the bottom are
      E, G, B, D, F and the spaces F, A, C, E. In bass clef, the lines are G, B, D, F, A and the
      spaces A, C, E, G.
    why: >-
      Each line or space is the next letter, so reading is mostly seeing steps and skips.
    more: >-
      Say and finger a line before you play it, and avoid writing in every name. The theory drill in
      Theory & Ear practises your clef.

  - topic: clefs
    answer: >-
      Your music is written in treble clef, which curls round the line for G above middle C. Its
      lines from the bottom are E, G, B, D, F.
    why: >-
      A clef fixes which notes the lines stand for, so that an instrument's range fits the stave.
    more: >-
      Bass clef is useful for piano and theory: its lines are G, B, D, F, A.
    lessonWords: [clef]

  - topic: key-signatures
    answer: >-
      The sharps or flats at the start of each line apply to those notes in every octave. Sharps
      come in the order F, C, G, D, A, E, B, and flats in reverse. The major key is a semitone above
      the last sharp, or the last flat but one; a single flat is F major.
    why: >-
      The signature keeps a scale's pattern of tones and semitones without marking every note.
    more: >-
      An accidental lasts to the end of its bar, and a natural cancels a sharp or flat. Play the
      scale of a piece before you play the piece.
    exercise: scale

  - topic: rhythm
    answer: >-
      Tap a steady beat, count aloud and clap the rhythm before you play it. Count quavers (eighth
      notes) as "one and" and semiquavers as "one e and a". A dot adds half as much again, so a
      dotted crotchet (quarter note) lasts a beat and a half.
    why: >-
      Most rhythm mistakes come from guessing long notes. Counting the smallest unit leaves nothing
      to guess.
    more: >-
      A minim (half note) is two beats and a semibreve (whole note) four. Triplets are three even
      notes in a beat. For ties and syncopation, write in the counts and play it on one note first.
    exercise: scale
    lessonWords: [rhythm, syncopat, eighth notes]

  - topic: time-signatures
    answer: >-
      The top number says how many beats are in a bar, and the bottom says which note is the beat.
      So 3/4 is three crotchets (quarter notes). 6/8 is usually felt as two beats of three quavers,
      and cut time as two minims.
    why: >-
      The signature tells you where the strong beats fall.
    more: >-
      Count 6/8 as "one and a, two and a". Split 5/8 and 7/8 into twos and threes, and mark the
      groups.

  - topic: rushing
    answer: >-
      Set a metronome to a comfortable tempo and count the half-beats in your head, above all
      through long notes and rests. Record yourself to find exactly where you drift, and loop that
      bar with the click.
    why: >-
      We tend to rush easy or frightening notes and drag after breaths. Subdividing gives you more
      checkpoints.
    more: >-
      Clap with the click until it seems to vanish. Then halve the clicks, so that you carry more of
      the beat yourself.
    exercise: scale
    lessonWords: [metronome, on time, pulse]

  - topic: counting-rests
    answer: >-
      Count each bar by its number: "one two three four, two two three four", and keep the tally on
      your fingers. Pencil in what you hear just before you come in, and have the instrument up two
      bars early.
    why: >-
      Counting alone is easy to lose, and a cue lets you check or recover.
    more: >-
      Listen to a recording with your part. If you get lost, wait for the next rehearsal mark or a
      tune you know, and watch the conductor's downbeat.

  - topic: music-terms
    answer: >-
      The common ones: largo and adagio are slow, andante is walking, allegro is quick and presto
      very quick. Rit. and rall. slow down, and accel. speeds up. Staccato is short, legato smooth,
      tenuto held, and a fermata is a pause.
    why: >-
      Most terms are ordinary Italian words, and they describe character as much as speed.
    more: >-
      D.C. means go back to the start and D.S. back to the sign; then stop at Fine or jump to the
      coda. A tie joins two of the same note, and a slur joins different ones. An accent starts a
      note more strongly.

  - topic: theory
    answer: >-
      Start with what you play: note names, key signatures, then intervals and chords. A semitone is
      the smallest step and a tone is two of them. Count an interval by its letters, so C to G is a
      fifth. A basic chord is the first, third and fifth notes of a scale.
    why: >-
      Theory names the patterns, so that you read and remember groups instead of single notes.
    more: >-
      Two names for one sound, such as F♯ and G♭, are called enharmonic. Theory & Ear has short
      drills at your level.

  - topic: scales
    answer: >-
      Take one scale a week. Say its notes aloud, finger it silently, then play it slowly and evenly
      with a metronome, five notes at a time. When it is right three times running, look away from
      the page.
    levels:
      beginner: >-
        One octave at a steady pace is plenty for now.
      advanced: >-
        Cover your full range, and add thirds and arpeggios in every key.
    why: >-
      Most music is made of pieces of scales, so learning them once saves learning every run
      separately.
    more: >-
      Add keys one sharp or flat at a time, and vary the rhythm and articulation. Practise coming
      down as much as going up.
    exercise: scale
    lessonWords: [major scale]

  - topic: minor-scales
    answer: >-
      A natural minor scale uses the notes of the major scale three semitones above it, so A minor
      shares C major's. Harmonic minor raises the seventh note. Melodic minor raises the sixth and
      seventh going up, and is natural coming down.
    why: >-
      The lowered third gives minor its colour, and the raised seventh pulls back to the key note.
    more: >-
      Learn the natural form first. In the harmonic form, loop the wide step between the sixth and
      seventh notes.
    exercise: minorScale
    lessonWords: [minor scale]

  - topic: chromatic
    answer: >-
      A chromatic scale plays every semitone, twelve to the octave. Learn it five notes at a time,
      slurred and slow, then join the groups with a metronome.
    why: >-
      It uses every fingering, so it shows up the uneven changes at once.
    more: >-
      It is usually written with sharps going up and flats coming down. Practise it in both threes
      and fours, from different notes.
    exercise: chromatic
    lessonWords: [chromatic]

  - topic: arpeggios
    answer: >-
      An arpeggio is the first, third and fifth notes of a scale, then the octave. Play it slowly
      after its scale, hear each note before you move, and keep the air going across the gaps.
    why: >-
      Leaps go wrong when the ear or the air arrives late.
    more: >-
      For a wide leap, fill in the notes between, then take them out. Add the flattened seventh to
      make a dominant seventh.
    exercise: scale
    lessonWords: [arpeggio, leaps]

  - topic: long-tones
    answer: >-
      Long tones let you work on sound, breath and tuning with nothing else to think about. Take a
      full breath, start cleanly, hold the note level for about eight seconds and end it gently.
      Five minutes a day is enough.
    levels:
      advanced: >-
        Take them to the extremes of range and dynamics, against a drone.
    why: >-
      Every phrase is a long tone with notes changing on top, so steadiness here carries into
      everything.
    more: >-
      Listen for one thing each time: the start, the middle or the end. When that is easy, grow from
      soft to loud and back without moving the pitch.
    exercise: longTone
    lessonWords: [long tone, steady note, long note]

  - topic: pitch-drift
    answer: >-
      A note that drifts or fades at the end is usually the air slowing down. Take a fuller breath,
      think of blowing through the end of the note, and finish while you still have some air left.
    why: >-
      As your lungs empty, you have to push a little more to keep the same air speed. Without that
      the pitch sags, or you squeeze and it rises.
    more: >-
      Hold the note only as long as it stays level, then add a second at a time. The chart after a
      long tone shows where it starts to move.
    exercise: longTone
    lessonWords: [steady note, long tone, long note]

  - topic: wobble
    answer: >-
      Play a comfortable note at a medium volume and imagine blowing at a spot across the room. Keep
      your jaw and hands still and your shoulders loose. Start with four steady seconds and build
      up.
    why: >-
      An unwanted wobble comes from uneven air, or from small muscles that are tired or trying too
      hard.
    more: >-
      Hiss a steady "sss" without the instrument and listen for bumps. If the shake appears only
      late in a session, rest. If it is there all the time, ask a teacher to watch.
    exercise: longTone
    lessonWords: [steady note, long tone, long note]

  - topic: breathing
    answer: >-
      Sit tall and breathe in through your mouth with a quiet "oh", letting your belly and ribs
      widen while your shoulders stay loose. Blow straight out again with no pause. Support just
      means keeping that air moving steadily with your abdominal muscles.
    why: >-
      A noisy or high breath is a tight one, and it takes in less air.
    more: >-
      Breathe in for four and out for four, then in for two and out for eight, a few times only.
      Rest if you feel light-headed.
    exercise: longTone
    lessonWords: [full breath, breathing, breaths]

  - topic: breath-length
    answer: >-
      Take a fuller breath than seems necessary, and pencil in places to breathe before you run out.
      Spend less air in the first bar of the phrase, and take the time for a breath from the end of
      a long note.
    why: >-
      Most players start only half full and use most of it straight away.
    more: >-
      Hold one easy note each day and add a second a week. In a section, agree to breathe in
      different places. An extra breath is better than a starved note.
    exercise: longTone
    lessonWords: [breath last, air planning, breathing, breaths]

  - topic: circular-breathing
    answer: >-
      Fill your cheeks with air, and squeeze it out with your cheeks and tongue while you sniff in
      through your nose. Learn it with a straw in a glass of water, keeping the bubbles going, then
      move to one easy note.
    why: >-
      For a moment your mouth acts as a bellows while your lungs refill.
    more: >-
      Hiding the join takes months, and it is easiest during a trill or a run. Very little music
      needs it.
    lessonWords: [circular breathing]

  - topic: puffed-cheeks
    answer: >-
      It is best to keep them in. Firm the corners of your mouth against your teeth, as if saying
      "mm", and play soft, short notes in front of a mirror, making them longer as your cheeks stay
      put.
    why: >-
      Puffed cheeks pull the corners loose, so you lose control of tone and pitch.
    more: >-
      Rest a finger on one cheek as you blow to feel it start. If it only happens when you are
      tired, take a break.
    exercise: longTone

  - topic: tension
    answer: >-
      Stop, drop your shoulders and sigh out. Then play one easy note with that same open feeling in
      your throat, using as little effort as will do. Check your jaw, neck and hands at every rest.
    why: >-
      A tight throat or a hard grip is usually standing in for air, and it causes grunts and slow
      fingers.
    more: >-
      Slow the passage until you can stay loose, and take a short break every fifteen minutes. If
      tension turns into pain, stop and ask for help.
    exercise: longTone

  - topic: endurance
    answer: >-
      Play in short spells, and rest before your lips or arms give out. Check that you are not
      gripping or stretching your lips, and build up with a few minutes of long tones each day.
    why: >-
      Small muscles tire quickly when they work harder than they need to.
    more: >-
      Add a couple of minutes each week, and split long practices in two. Tired is normal, but pain
      is a sign to stop.
    exercise: longTone
    lessonWords: [endurance, stamina]

  - topic: braces
    answer: >-
      Your tone will probably be breathy for a few weeks, and then it comes back. Spend a few
      minutes a day at a mirror finding your best note again, with very little pressure on your lip,
      and use orthodontic wax on anything that rubs.
    why: >-
      Braces move your lips forward, which changes the angle of the air.
    more: >-
      You will adjust again, more quickly, when they come off. If they cut or hurt, stop and tell
      your orthodontist.
    exercise: longTone

  - topic: dynamics
    answer: >-
      To play louder, use more air and stay open instead of forcing. To play softly, use less air
      but keep it just as fast and supported. Practise one note from soft to loud and back over
      eight beats, keeping the pitch still.
    why: >-
      Volume comes from the amount of air. Squeezing makes loud notes harsh and soft ones cut out.
    more: >-
      From softest to loudest, the marks are pp, p, mp, mf, f and ff; a crescendo grows and a
      diminuendo fades. A centred sound carries further than a forced one.
    exercise: longTone
    lessonWords: [dynamics, loud and soft, crescendo]

  - topic: phrasing
    answer: >-
      Sing the phrase first and notice which note it leads to. Grow towards that note, ease away
      after it, and breathe where a singer would. Make the contrasts bigger than feels natural.
    why: >-
      Music sounds mechanical when every note has the same weight.
    more: >-
      Play the phrase three different ways and record them. Make every long note go somewhere, and
      change something when a phrase repeats.
    lessonWords: [phrasing, phrases, singing line]

  - topic: fast-passages
    answer: >-
      Find the tempo at which you can play it perfectly, however slow. Practise a beat at a time,
      landing on the next note, then in long-short and short-long rhythms. After three clean runs,
      go up by about four beats a minute.
    why: >-
      Speed comes from even, relaxed movements. Usually just one note change is holding the whole
      run back.
    more: >-
      Keep your hands light and their movements small, and blow through the run as if it were one
      long note. Start a little slower again tomorrow.
    exercise: scale
    lessonWords: [fast runs, fast fingers, even fingers]

  - topic: double-tonguing
    answer: >-
      Alternate "tu-ku" or "du-gu" on one easy note, slowly, with steady air. Practise "ku" alone
      until it sounds like "tu", then build up speed in short bursts. For triple tonguing, use
      "tu-tu-ku".
    levels:
      beginner: >-
        Get a clean single tongue first; this can wait.
    why: >-
      The back of the tongue starts a note while the tip resets, so each does half the work.
    more: >-
      Keep the "k" far forward in your mouth. Move on to scales with each note repeated, and only
      then to one note per syllable.
    exercise: scale
    lessonWords: [double tonguing]

  - topic: effects
    answer: >-
      To flutter-tongue, roll an "r" while you play, or gargle it at the back of your mouth. To
      growl, hum as you blow. To bend a note, ease your embouchure and bring it back.
    why: >-
      Each effect disturbs the airstream, so it needs more support than a plain note.
    more: >-
      Learn it away from the instrument, then on a middle note. Finish with a plain long tone.
    lessonWords: [flutter, growl, glissando]

  - topic: memorising
    answer: >-
      Learn a phrase at a time: play it, sing it, then play it looking away. Notice its patterns,
      such as where a scale starts or what changes on a repeat, and test yourself again the next
      day.
    why: >-
      Finger memory alone fails under pressure. Recalling it, rather than rereading it, makes it
      stick.
    more: >-
      Choose several places that you can restart from, and run the piece in your head away from the
      instrument.

  - topic: ear-training
    answer: >-
      Sing a note, then find it on your instrument. Work out tunes that you know well by ear, a few
      notes at a time. Five minutes a day of the interval and sharp-or-flat drills in Theory & Ear
      will sharpen it further.
    why: >-
      Hearing pitch is a skill that improves with practice, and you do not need perfect pitch.
    more: >-
      Link each interval to a song that starts with it. To hear tuning, bend a note against a drone
      until the beating stops.
    exercise: longTone

  - topic: improvising
    answer: >-
      Start with three notes over a slow blues backing, and make up short rhythms with gaps between
      them. Then add the rest of the blues scale: the key note, flat third, fourth, flat fifth,
      fifth and flat seventh.
    why: >-
      A few notes leave you free to listen, and rhythm matters more than note choice.
    more: >-
      Copy short phrases from recordings by ear, and learn the notes of each chord. For swing, play
      the quavers long-short and smooth, leaning on the off-beat.
    exercise: scale
    lessonWords: [improvis, swing, blues]

  - topic: ensemble
    answer: >-
      Listen down to the bass for pitch and across to your section leader for style. If you hear
      beating on a held note, move a little; if it speeds up, go the other way. Breathe with the
      others, and make sure that you can always hear the tune.
    why: >-
      Blend is matching pitch, volume and note length. If you can hear only yourself, you are too
      loud.
    more: >-
      In a major chord, the third sounds best slightly low. Raise your stand so that you can see the
      conductor over it.
    exercise: longTone
    lessonWords: [blend, tuning chords]

  - topic: marching
    answer: >-
      Roll each step from heel to toe with soft knees, and keep your upper body tall and still.
      Learn the music standing, then marking time, then moving, and plan your breaths.
    why: >-
      Any bounce in your step goes straight to your lips and into the sound.
    more: >-
      Hold a long tone while you walk and smooth it out. Memorise early, drink plenty of water, and
      never lock your knees when standing.

  - topic: quiet-practice
    answer: >-
      Agree a regular hour with your neighbours or family, and play in a room with soft furnishings,
      away from shared walls. At other times, finger passages silently while you blow the rhythm, or
      practise very softly.
    why: >-
      Sound leaves a woodwind instrument through all its open holes, so blocking the end does
      little.
    more: >-
      A wardrobe full of clothes soaks up a lot. Ask about a room at school, work or a local hall
      for loud playing.

  - topic: away-practice
    answer: >-
      You can do a lot without the instrument. Listen with the music in front of you, sing your part
      while you finger it, clap the hard rhythms and do a few slow breathing exercises.
    why: >-
      Much of playing is knowing exactly what comes next, and that can be practised anywhere.
    more: >-
      Theory & Ear works offline. After a week or two away, allow a few gentle days for your lips to
      come back.

  - topic: eating
    answer: >-
      Drink only water while you play, and rinse your mouth or brush your teeth after eating. Take
      out any gum, and leave an hour or so after a big meal.
    why: >-
      Sugar and crumbs get blown into the instrument, where they turn sticky, and a full stomach
      makes deep breaths harder.
    more: >-
      Wipe off lipstick or balm before you play, and use balm afterwards if your lips are dry.

  - topic: dry-mouth
    answer: >-
      Sip water through the day, and keep some beside you. If your mouth dries on stage, imagine
      biting a lemon. If you have too much saliva, swallow in the rests and avoid sweet drinks
      beforehand.
    why: >-
      Nerves and mouth breathing dry you out, while a new object in the mouth makes it water.
    more: >-
      Breathe through your nose in long rests. Use plain balm on chapped lips after playing, and
      rest them if they split.

  - topic: illness
    answer: >-
      Rest if you have a fever, a cough, blocked ears or a cold sore. Afterwards, clean whatever
      touches your mouth and come back gently. For asthma, dental work or any other condition, ask
      your doctor or dentist when and how much to play.
    why: >-
      Playing raises the pressure in your mouth, chest and ears, and a few days off costs very
      little.
    more: >-
      Do not share instruments. Meanwhile, you can listen to your pieces and finger them silently.

  - topic: hearing
    answer: >-
      Wear musicians' earplugs in loud rehearsals, and practise in the largest, softest room you
      have. Give your ears quiet breaks.
    why: >-
      Bands are loud enough to harm hearing over time, and the damage is permanent.
    more: >-
      Filtered plugs take a week or two to get used to. If your ears ring or sound is muffled after
      playing, tell an adult or see a doctor.

  - topic: travel
    answer: >-
      Keep the instrument in a latched, well-fitting case with nothing loose inside, somewhere dry
      and at room temperature. Never leave it in a car or by a radiator. When flying, take it in the
      cabin if it fits, and check the airline's rules first.
    why: >-
      Most damage comes from moving about in the case, or from heat.
    more: >-
      For the hold, you need a hard flight case. Dry it before storing it, note its serial number
      and check your insurance.

  - topic: doubling
    answer: >-
      A second instrument comes much faster than the first, since your reading, breathing and ear
      carry over. Treat its embouchure as new, take a few lessons, and keep a little daily time on
      your main instrument.
    why: >-
      Problems come from playing one instrument as if it were the other.
    more: >-
      Borrow or rent before you buy. If you switch for good, change your instrument in Settings and
      I will advise on that one.

  - topic: scoring
    answer: >-
      Your overall score is half pitch, three tenths rhythm and one fifth tone. Each note loses two
      pitch points for every cent that it is off, and one rhythm point for every five milliseconds
      early or late. Tone measures how steady your pitch and volume are.
    why: >-
      Those are the things that a microphone can measure fairly. It cannot judge how beautiful your
      sound is.
    more: >-
      In a long tone, sustain replaces rhythm: it is the share of the time that you stayed within
      twenty cents. Your next goal is your weakest score plus five. Compare each exercise only with
      itself.
    exercise: scale

  - topic: cents
    answer: >-
      A cent is a hundredth of a semitone. Plus means sharp, or too high, and minus means flat, or
      too low. Within five cents sounds in tune, and by twenty most listeners notice.
    why: >-
      Cents describe the same musical distance in every octave, which hertz do not.
    more: >-
      On the result chart, bars that all lean one way mean that the instrument needs retuning. One
      tall bar means that just that note needs attention.
    exercise: longTone

  - topic: reference-pitch
    answer: >-
      Windway listens for A at 442 Hz unless you change it in Settings. Set it to whatever your band
      or tuner uses: 440 is usual in Britain and America, and 442 in much of Europe and Japan.
    why: >-
      The two are about eight cents apart, so playing perfectly at one costs about sixteen pitch
      points at the other.
    more: >-
      If your tuner says that you are in tune and Windway says that you are flat, check this first.

  - topic: recording
    answer: >-
      Record in a quiet room with the phone about an arm's length away, a little to one side of the
      instrument, and its microphone uncovered. Wait for the count-in, then play at a medium volume
      and follow the beat.
    why: >-
      A recording is not scored if too many notes are unclear, and fans, voices and echo all hide
      notes.
    more: >-
      Check that Windway has permission to use the microphone, and that the right instrument is
      chosen in Settings. Move back if the sound is too loud. Recordings stay on your phone.
    exercise: longTone

  - topic: app-help
    answer: >-
      Settings has your instrument, level, daily target and reference pitch, and your account. To
      add practice that you did away from the app, choose Manual Log on the Practice tab. You can
      edit or delete any session under Progress.
    why: >-
      I can read your recent practice and scores, but I cannot change anything for you.
    more: >-
      A subscription is managed or cancelled in your phone's store settings, and it runs to the end
      of the time you paid for.

  - topic: choosing-instrument
    answer: >-
      Choose the one whose sound you love, because that is the one you will pick up. Try several at
      a shop or a school taster day, check that you can hold each in comfort and reach everything,
      and rent for the first few months.
    why: >-
      Every wind instrument is easy in some ways and hard in others, so wanting to play it matters
      more than a quick start.
    more: >-
      Think about cost, carrying it and what your band needs. Changing later is common, and your
      reading and breathing go with you.

  - topic: music-career
    answer: >-
      Most working musicians mix performing, teaching and other work, and full-time playing jobs are
      few. Take regular lessons, play in every group that you can, and ask a teacher who has heard
      you for an honest view.
    why: >-
      I cannot judge that from scores. Colleges and employers listen for sound, reading and
      musicianship, and they value people who turn up prepared.
    more: >-
      Look up the audition lists of a few colleges a year or two ahead, and try a summer course. You
      can also play seriously for life while earning your living another way.

  - topic: marking-parts
    answer: >-
      Keep a soft pencil on the stand, and mark breaths, missed accidentals and whatever the
      conductor changes, straight away. For an awkward page turn, copy the next few bars onto the
      foot of the page, or turn early in a rest.
    why: >-
      A mark saves you from remembering under pressure, and pencil can be rubbed out for the next
      player.
    more: >-
      Mark only what you have missed, or the page gets too busy to read. Keep parts in concert order
      in one folder. A tablet can enlarge small print, and a pedal can turn its pages.

  - topic: accessories
    answer: >-
      You need little: a sturdy case, the cleaning kit for your instrument, a music stand, a pencil,
      a tuner and a metronome. Keep spares of anything that wears out or runs out in the case.
    why: >-
      A stand at the right height protects your posture, and daily care prevents most repairs.
      Gadgets do far less than lessons.
    more: >-
      An instrument stand keeps it off chairs, where most accidents happen. Ask your teacher before
      you buy anything costly.

  - topic: bad-habits
    answer: >-
      Change one thing at a time. Spend the first five minutes of each session doing it the new way
      on very easy notes, with a mirror or a recording to check. Move on to real music only when
      that feels ordinary.
    why: >-
      The old way returns whenever your attention is elsewhere, so the new one needs many slow,
      correct repeats.
    more: >-
      Expect to sound worse for a few weeks, and avoid a big change just before a concert. Have a
      teacher check that the new way is right.
    exercise: longTone
