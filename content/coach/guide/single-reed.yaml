instruments: [clarinet, saxophone]
entries:
  - topic: reed-care
    answer: >-
      Wet the reed for about a minute before playing. Afterwards take it off, wipe it and store it
      flat in a reed case. Rotate three or four, and replace any that is chipped, dull or mouldy.
      Black spots mean that it goes in the bin.
    why: >-
      A reed left on the mouthpiece warps and grows mould. With rotation, each lasts a few weeks.
    more: >-
      Break a new reed in with five minutes a day for a few days. A wavy tip usually flattens once
      it is wet. Never share reeds.
    lessonWords: [reed care, breaking in, soaking]

  - topic: reed-adjusting
    answer: >-
      Try moving the reed first: a hair higher on the mouthpiece makes it feel harder, and a hair
      lower makes it easier. Check that it is centred and properly wet.
    why: >-
      Tiny changes at the tip alter how easily it vibrates.
    more: >-
      Rub the back of a warped reed on plain paper on a flat table. Leave the tip and the centre
      alone, and learn sanding or clipping from a teacher, on old reeds.
    lessonWords: [adjusting, balancing a reed, scrap, wires]

  - topic: braces
    answer: >-
      You can play well with braces. Put orthodontic wax or a lip guard over the lower brackets, use
      a mouthpiece patch, and drop half a reed strength for a while. Play in short spells after each
      tightening.
    why: >-
      Your lower lip lies over the brackets, so any biting presses it into them.
    more: >-
      Most players adjust in a few weeks, and again when the braces come off. If they cut or hurt,
      stop and tell your orthodontist.
    exercise: longTone

  - topic: endurance
    answer: >-
      Play in short spells and rest as soon as air leaks from your corners. Build up with a few
      minutes of long tones every day. If you tire within minutes, try a softer reed.
    why: >-
      The small muscles round your mouth tire quickly, and then the jaw takes over and bites.
    more: >-
      Add a couple of minutes each week. Tired is normal, but pain is a sign to stop.
    exercise: longTone
    lessonWords: [endurance, stamina]
