import type { Guide } from './Guide';

export const fretboardConditioning: Guide = {
  title: 'Fretboard conditioning',
  summary: 'Clean the wood, and oil it only if it’s bare',
  duration: '20 minutes',
  frequency: 'Once or twice a year',
  buildArticle: () => ({
    introduction:
      'Wipe the fretboard at every string change, but oil it only when bare wood looks pale or grey. Oil keeps sweat out and brings the colour back. It doesn’t replace water, so it won’t cure sharp fret ends.',
    tools: [
      { name: 'Fretboard oil without silicone or wax' },
      { name: 'Three lint-free cotton cloths' },
      { name: 'Soft toothbrush and an old plastic card' },
      { name: 'Fret polishing paper' },
      { name: 'Low-tack masking tape' },
      { name: 'New strings' },
    ],
    cautions: [
      {
        title: 'No oil on a finished board',
        text: 'Maple is nearly always lacquered. Oil can’t soak in, and it stains wherever the finish has worn through.',
      },
      {
        title: 'Nothing from the kitchen cupboard',
        text: 'Furniture polish, cooking oil, alcohol and pure citrus oil can harm the wood, glue or finish. If your maker names a product, use that.',
      },
      {
        title: 'Keep steel wool away from pickups',
        text: 'Its dust clings to the magnets and works its way into the coils.',
        kinds: ['electric', 'steelString', 'bass'],
      },
    ],
    steps: [
      {
        title: 'Find out what you have',
        text: 'Dark, matt wood with visible pores is bare: rosewood, ebony, pau ferro or laurel. Pale or glossy wood is finished, and an even black without grain may be a composite. Those two are only cleaned, never oiled. If in doubt, look up the model.',
      },
      {
        title: 'Take the strings off',
        text: 'Slacken them all a little at a time, then remove them. Tape down anything that only the strings were holding, such as a saddle, bridge or tailpiece.',
      },
      {
        title: 'Lift the grime',
        text: 'Ease off thick deposits with the edge of the card, moving along the grain. Brush beside each fret, wipe with a barely damp cloth and dry the wood at once.',
      },
      {
        title: 'Polish dull frets',
        text: 'Mask the wood on both sides of a fret and rub along the fret a few times with the polishing paper. You want a shine, not a change of shape. Peel the tape off slowly. Leave out this step on old or flaking lacquer.',
        figure: 'fretboard',
      },
      {
        title: 'Oil sparingly',
        text: 'Put the oil on a cloth, not on the wood. One drop covers two or three frets. Rub it in until the board is evenly dark, with no pools against the frets or inlays.',
      },
      {
        title: 'Wipe it all off',
        text: 'Wait a few minutes, or as long as the bottle says, then buff with a dry cloth until it comes away clean. One coat is enough. Dry the oily cloth flat, outdoors: one soaked in linseed oil can catch fire if it is left in a ball.',
      },
      {
        title: 'Feel the fret ends',
        text: 'Slide a cloth along both edges of the neck. If it catches, the board has probably shrunk in dry air and needs moisture, not more oil.',
        links: ['snagTest'],
        relatedGuide: 'humidity',
      },
      {
        title: 'Restring',
        text: 'When the wood feels dry, fit the new set. Wiping the strings and board after you play will put off the next deep clean.',
        relatedGuide: 'string-changes',
      },
    ],
    differences: {
      electric:
        'Maple boards are common, so check before you oil. Prop a floating tremolo with a folded cloth before the strings come off, and don’t turn the height wheels of a loose bridge.',
      steelString:
        'The bridge is usually bare wood too, and can have what is left on the cloth. Cover the soundhole, and keep the pins in order so that each goes back in its own hole.',
      classical:
        'Ebony is dense and takes very little oil. French polish marks easily, so keep tape, water and cleaners off the body and the back of the neck.',
      bass: 'A fretless board is often coated in hard resin and needs only a wipe. On a bare one, look for grooves worn by the strings while they are off.',
    },
    repairSigns: [
      'The board has a crack, or an inlay is lifting.',
      'A fret moves when you press it, or has deep dents under the strings.',
      'Fret ends are still sharp after a month of stable humidity.',
    ],
  }),
};
