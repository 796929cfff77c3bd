instruments: [trumpet, horn, trombone, euphonium, tuba]
entries:
  - topic: first-sound
    answer: >-
      Wet your lips, close them as if saying "mm", and blow through the middle until they buzz. Do
      the same into the mouthpiece, held lightly, then into the instrument. Any note counts at
      first.
    why: >-
      Your lips make the sound and the instrument amplifies it. Only air means that they are too far
      apart; nothing at all means too tight.
    more: >-
      Try a few times, then rest. If air will not pass through the instrument at all, something is
      blocked or wrongly assembled, so ask a teacher to look.
    lessonWords: [first sound, first buzz, first note, buzz, crow]

  - topic: buzzing
    answer: >-
      A few minutes of mouthpiece buzzing helps most players. Hold it lightly with a finger and
      thumb, glide up and down like a siren, then buzz a simple tune in tune and play it straight
      away.
    why: >-
      The mouthpiece alone does not guide you to the note, so it trains your ear and your air
      together.
    more: >-
      Aim for an easy, slightly breathy buzz. It feels different from playing, so keep it short, and
      drop it if it makes you tight.
    lessonWords: [buzz]

  - topic: slurs
    answer: >-
      Keep the air moving right through the slur and let your tongue shape it: "ah" for the lower
      note, "ee" for the upper. Start slowly on two neighbouring harmonics, and buzz the slur as a
      smooth siren first.
    why: >-
      A bump means that the air or the buzz stopped between the notes.
    more: >-
      Grow slightly through the lower note, keep your face still, and repeat on each lower harmonic
      series. Add a third note, and then speed, only when two are smooth.
    exercise: scale
    lessonWords: [lip slur, legato, slur]

  - topic: cracked-notes
    answer: >-
      Hear the note first: sing it, buzz it, then play it. Breathe in time and start without holding
      the air. Repeat the entry, taking the mouthpiece away each time, until you get five clean ones
      in a row.
    why: >-
      A note splits when your lips are set for one harmonic and the instrument offers another.
    more: >-
      Notice whether you miss high or low, and use a lighter tongue. If it only happens late in a
      session, you are tired and need a rest.
    exercise: longTone
    lessonWords: [squeak, accuracy, covering, cracks]

  - topic: endurance
    answer: >-
      Rest as much as you play, take fuller breaths and ease the mouthpiece pressure. Build up with
      soft long tones and lip slurs every day. In rehearsal, take the mouthpiece off your lips in
      every rest and save your loudest playing.
    why: >-
      Pressure cuts off blood to the lips. Tired corners are normal; a tired centre means pressing.
    more: >-
      Two short sessions build more than one long one. Follow a heavy day with a light one, warm
      down quietly, and stop if anything hurts.
    exercise: longTone
    lessonWords: [endurance, stamina]

  - topic: mouthpiece-pressure
    answer: >-
      Use just enough pressure to seal. Hold the instrument lightly, play a soft middle note and
      ease it away until air leaks, then come back a touch. Keep that feeling as you slur upwards
      with faster air.
    why: >-
      Pressing stands in for air and firm corners, and it quickly tires the lips.
    more: >-
      A faint ring that fades in minutes is normal. A deep or lasting one means that you should rest
      and ask a teacher to watch you play.
    exercise: longTone

  - topic: braces
    answer: >-
      Expect to lose some range and tone for a few weeks; it comes back. Use orthodontic wax or a
      lip guard, as little mouthpiece pressure as you can, and short spells of soft, low long tones.
    why: >-
      The brackets change the surface behind your lips, so they have to relearn their position.
    more: >-
      Ask for lower parts for a while, and avoid a tightening just before a concert. You will adjust
      again when they come off. If they cut or hurt, stop and tell your orthodontist.
    exercise: longTone

  - topic: stuck-mouthpiece
    answer: >-
      Do not twist it hard or use pliers. Take it to your teacher or a music shop, who will have a
      mouthpiece puller and can free it in a minute, often for nothing.
    why: >-
      The taper wedges tight, and force tears the leadpipe off its braces before it lets go.
    more: >-
      Put the mouthpiece in with a light twist, never a tap, and keep its shank clean.

  - topic: stuck-slide
    answer: >-
      Do not yank it. Put a drop of penetrating oil where the tubes meet, leave it overnight and try
      a gentle, straight pull. If it still will not move, take it to a repairer.
    why: >-
      Dried grease and corrosion lock the tubes, and force dents them or breaks the solder.
    more: >-
      Once it is free, wipe it clean and add a little slide grease. Move every tuning slide once a
      week.

  - topic: water
    answer: >-
      The gurgle is condensation. Open the water key and blow air through without buzzing. If it
      carries on, find which fingering gurgles, press that valve, and pull and empty its slide.
    why: >-
      Warm breath condenses on cool metal and collects in the bends.
    more: >-
      If it still hides, turn the instrument slowly so that it runs to the main slide. Empty it
      before you pack away.
    lessonWords: [water]

  - topic: mutes
    answer: >-
      "Con sordino" means a straight mute unless the part names another, so get that one first. Put
      it in with a gentle twist, and take it out at "senza sordino" or "open".
    why: >-
      A mute changes the colour as well as the volume, and most push the pitch a little sharp.
    more: >-
      Check your tuning with it in and rehearse the changes. A practice mute is a different thing,
      made for playing quietly at home.
    lessonWords: [mute]

  - topic: quiet-practice
    answer: >-
      A practice mute brings you down to about speaking volume. Do not blow harder against it, and
      play some time unmuted each week. Quiet mouthpiece buzzing and silent run-throughs with air
      alone help too.
    why: >-
      A mute adds resistance and shifts the pitch, so using it all the time changes how you blow.
    more: >-
      Agree a regular hour with your neighbours or family. Record for scores without the mute.

  - topic: repair
    answer: >-
      A small dent in the bell or a wide bow rarely matters. One near the mouthpiece, in a moving
      part or at a broken joint needs a repairer. Do not push it out, glue it or force anything.
    why: >-
      Brass is soft and thin, and the narrower the tube, the more a dent affects the playing.
    more: >-
      If it is hired or the school's, tell them straight away; accidents are common and most repairs
      are small. A sudden airy sound can be just a worn water-key cork.

  - topic: assembly
    answer: >-
      Open the case on the floor, the right way up, and lift the instrument by its solid tubing. Put
      the mouthpiece in with a light twist, and never tap it.
    why: >-
      A tap wedges the mouthpiece, and moving parts bend if you lift by them.
    more: >-
      Take the mouthpiece out and empty the water before packing, and keep books out of the case.
    lessonWords: [assembl]

  - topic: trills
    answer: >-
      Alternate the written note with the next one up, slowly and evenly at first, with steady air.
      When both notes lie on neighbouring harmonics it is a lip trill: a quick, small slur made with
      "ah-ee-ah-ee".
    why: >-
      Speed comes from staying close to the point where the note flips.
    more: >-
      Practise two, three, four and six notes to a beat for a minute a day. Lip trills take months.
    lessonWords: [trill, ornament]

  - topic: cold-weather
    answer: >-
      Blow warm air through the instrument in rests and keep the mouthpiece in a pocket. Expect to
      be flat in the cold and sharp in the heat, and retune often. A plastic mouthpiece is kinder in
      frost.
    why: >-
      Sound travels more slowly in cold air, which lowers the pitch, and cold lips respond slowly.
    more: >-
      Warm up indoors, empty the water often, and dry the instrument after rain.
