instruments: [flute, oboe, clarinet, saxophone, bassoon]
entries:
  - topic: sticky-keys
    answer: >-
      Slip a piece of pad-cleaning paper or ungummed cigarette paper under the pad, close the key
      gently, open it and repeat on a dry patch. Do not pull the paper out while the key is shut.
    why: >-
      The click or stick is moisture and sugar on the pad, and dragging paper tears its skin.
    more: >-
      Rinse your mouth before playing and dry the instrument afterwards. If the key itself moves
      slowly or does not spring back, take it to a repairer.

  - topic: water
    answer: >-
      A gurgle is water in a tone hole. Dry the inside with your swab, blow sharply across the hole
      with its key open, then blot the pad with cleaning paper.
    why: >-
      Warm breath condenses in a cool instrument. It is mostly water, not spit.
    more: >-
      Warm the instrument before you play, swab in breaks, and rest it with the keys facing up.
    lessonWords: [water]

  - topic: slurs
    answer: >-
      Tongue only the first note, then blow one unbroken stream while the fingers move. Practise the
      bumpy pair slowly, making every finger arrive at the same moment.
    why: >-
      A blip in a slur is one finger moving early or late, or the air easing off at the change.
    more: >-
      Keep your fingers close and press lightly. For a wide leap, grow through the lower note so
      that the air is ready for the upper one.
    exercise: scale
    lessonWords: [lip slur, legato, slur]

  - topic: trills
    answer: >-
      Alternate the written note with the next one up in the key. Begin slowly in an even rhythm,
      with a light finger kept close, and look up a trill fingering when more than one finger would
      have to move.
    why: >-
      Evenness sounds faster than speed, and tension slows a finger down.
    more: >-
      Practise two, three, four and six notes to a beat. Baroque trills usually start on the upper
      note. Play grace notes lightly, without delaying the beat.
    lessonWords: [trill, ornament]

  - topic: repair
    answer: >-
      If notes suddenly stop working, look for a pad that has fallen out, a spring off its hook or a
      key that stays open. Play down from the top: the leak is at or above the first bad note. Take
      it to a repairer, and do not bend, glue or tighten anything.
    why: >-
      The keys are linked, so a tiny bend or one turned screw upsets several notes.
    more: >-
      Keep any loose parts in a bag. Stop playing a wooden instrument that has cracked. If it is
      hired or the school's, tell them first; accidents are common and most repairs are small.

  - topic: cold-weather
    answer: >-
      Let the instrument reach room temperature in its case, and warm the outside with your hands
      before blowing. Expect to be flat in the cold and sharp in the heat, and retune often. Avoid
      playing a wooden instrument anywhere really cold.
    why: >-
      Warm breath inside cold wood can crack it, and sound travels more slowly in cold air, which
      lowers the pitch.
    more: >-
      Borrow a plastic or metal instrument for outdoors, keep it out of the rain, and dry it well.
      Never leave it in a car or by a radiator.
