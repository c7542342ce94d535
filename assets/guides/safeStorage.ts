import type { Guide } from './Guide';

export const safeStorage: Guide = {
  title: 'Safe storage',
  summary: 'Put it away for a night, a year or a journey',
  duration: '15 minutes',
  frequency: 'Before a break or a trip',
  buildArticle: ({ minHumidity, maxHumidity, formatTemperature }) => ({
    introduction:
      'Most damage happens while nobody is playing: a fall from a stand, an afternoon in a hot car, a winter beside a radiator. A latched case in a room you live in prevents nearly all of it.',
    tools: [
      { name: 'A hard case that fits, or a well-padded bag' },
      { name: 'Cotton cloths' },
      { name: 'Small hygrometer' },
      { name: 'Two-way humidity packs, for a long break' },
    ],
    cautions: [
      {
        title: 'Never leave it in a parked car',
        text: 'Even on a mild day it can get hot enough to soften glue. Lofts, garages and cellars are risky too.',
      },
      {
        title: 'Rubber and vinyl mark lacquer',
        text: 'Take off straps, capos and clip-on tuners, and cover the pads of a stand with cotton.',
      },
    ],
    steps: [
      {
        title: 'Choose the spot',
        text: `Pick an inside wall, out of the sun and away from radiators, vents and heated floors. Look for a steady ${formatTemperature(20)} to ${formatTemperature(25)}, and ${minHumidity} to ${maxHumidity} humidity. Log it for a week to be sure.`,
        figure: 'storageRoom',
        links: ['room'],
      },
      {
        title: 'Wipe it down',
        text: 'Sweat corrodes metal and clouds a finish. Dry the strings above and below, then the hardware, the neck and wherever your arm rests.',
      },
      {
        title: 'Decide on the tension',
        text: 'For a few weeks, leave it at pitch. For months, tune down a semitone if you like, but no more. Never leave a neck that has a truss rod with slack strings: the rod goes on pulling it backwards.',
        links: ['tuner'],
      },
      {
        title: 'Take out the battery',
        text: 'If it has a preamp or active pickups, unplug the lead to switch them off. For more than a month, remove the battery before it can leak.',
      },
      {
        title: 'Case it and latch it',
        text: 'The neck should lie on its rest with the headstock touching nothing. Add the hygrometer and humidity packs, and close every latch. Stand cases on their edges where they can’t topple, and never stack them.',
      },
      {
        title: 'Look in once a month',
        text: 'Read the hygrometer, replace packs that have gone hard, and look for rust, mould or cracks. A baseline saved now will show whether anything moves.',
        links: ['baseline'],
        relatedGuide: 'humidity',
      },
      {
        title: 'Pack it for a journey',
        text: 'Pad above and below the headstock with cotton until nothing shifts. In a car, it rides inside with you, not in the boot. For an aircraft hold or a courier, use a flight case. Makers differ on slackening the strings for a flight, so check with yours, and retune when you arrive.',
      },
      {
        title: 'Let it warm up',
        text: 'After time in the cold, leave the case shut until its outside has been at room temperature for a few hours, or overnight after a frost. Warm air on cold lacquer crazes it for good.',
      },
    ],
    differences: {
      electric:
        'Take the tremolo arm off before you close the lid. An angled headstock can snap in a fall, even inside a case, so never lean the guitar against an amp.',
      steelString:
        'A solid-wood guitar belongs in its case while the heating is on. A twelve-string pulls hardest on its top and gains most from being tuned down.',
      classical:
        'Nylon pulls gently enough to stay at pitch, but an old wound string can snap by itself and mark the top. French polish softens with warmth and takes the print of a case lining.',
      bass: 'Its truss rod is set against a heavy pull, so keep the strings close to pitch. Use a stand or hanger made for the length and weight.',
    },
    repairSigns: [
      'A crack behind the nut or at the heel after a fall. Slacken the strings at once.',
      'The finish has gone soft or sticky.',
      'The neck is still bowed after a week back at pitch.',
    ],
  }),
};
