import type { Guide } from './Guide';

export const seasonalSetup: Guide = {
  title: 'Seasonal setup',
  summary: 'Check the relief, action and intonation',
  duration: '45 minutes',
  frequency: 'Spring and autumn',
  buildArticle: ({ minHumidity, maxHumidity }) => ({
    introduction:
      'A neck moves when the heating comes on, and again when it goes off. Measure first, and change only what has moved. Keep to the order below, because each adjustment alters the ones after it.',
    tools: [
      { name: 'Capo' },
      { name: 'Feeler gauges' },
      { name: 'Steel rule or string action gauge' },
      {
        name: 'The truss rod key that fits exactly',
        kinds: ['electric', 'steelString', 'bass'],
      },
      {
        name: 'Hex key or screwdriver for the saddles',
        kinds: ['electric', 'bass'],
      },
    ],
    cautions: [
      {
        title: 'Never force a truss rod',
        text: 'Stop if it is stiff, creaks or spins freely. Some makers want a repairer to adjust it, so check your warranty.',
        kinds: ['electric', 'steelString', 'bass'],
      },
      {
        title: 'Leave filing to a repairer',
        text: 'A screw can be turned back. A nut slot, fret or saddle that is too low has to be replaced.',
      },
    ],
    steps: [
      {
        title: 'Let it settle, then tune',
        text: `The instrument should have spent two weeks between ${minHumidity} and ${maxHumidity} humidity, and have fairly new strings. Tune to the tuning you play in, and take every measurement in the playing position.`,
        links: ['room', 'tuner'],
      },
      {
        title: 'Measure the relief',
        text: 'Relief is the slight forward curve that gives the strings room to swing. Put the capo on the 1st fret and hold the lowest string down where the neck meets the body. At the 7th or 8th fret, find the feeler gauge that just slides between fret and string without lifting it.',
        figure: 'relief',
      },
      {
        title: 'Measure the action',
        text: 'Take the capo off. Stand the rule on the 12th fret and read the gap up to the underside of the open string, with your eye level with it. Do the lowest string, then the highest.',
        figure: 'action',
        links: ['photoEstimate'],
      },
      {
        title: 'Compare and record',
        text: 'Save the three numbers before you touch anything, so that you can go back. The usual ranges below are only a starting point: the best target is your own baseline from a time when it played well.',
        figure: 'setupRanges',
        links: ['baseline'],
      },
      {
        title: 'Set the relief',
        text: 'Looking straight at the truss rod nut, turn it clockwise for less relief or anticlockwise for more. Go an eighth of a turn, retune and measure again. After a quarter of a turn, leave the neck overnight. Don’t use the rod to set the action.',
        figure: 'neckShapes',
        kinds: ['electric', 'steelString', 'bass'],
      },
      {
        title: 'Set the action',
        text: 'Slacken the string a little, then raise or lower its saddle, or that end of the bridge. Keep each saddle level, and let the middle strings follow the curve of the fretboard. Retune and play every fret. If notes buzz or bends choke, come back up a little.',
        kinds: ['electric', 'bass'],
      },
      {
        title: 'Decide about the saddle',
        text: 'If the action is wrong although the relief and humidity are right, the saddle has to change by twice as much as you want at the 12th fret. Have a second saddle made and keep the original: a taller one for winter and a lower one for summer.',
        kinds: ['steelString', 'classical'],
      },
      {
        title: 'Check the nut',
        text: 'Hold each string down at the 3rd fret and look at the gap over the 1st. It should be about as thin as paper. No gap makes open strings buzz, and a large one pulls the first few frets sharp.',
      },
      {
        title: 'Set the intonation',
        text: 'Compare each open string with its 12th-fret note. If the fretted note is sharp, move the saddle back, away from the neck. If it is flat, move it forward. Retune after every move.',
        links: ['intonation'],
        kinds: ['electric', 'bass'],
      },
      {
        title: 'Check the intonation',
        text: 'Compare each open string with its 12th-fret note. A fixed saddle is always a few cents out somewhere. If one string is far out, replace that string before you blame the saddle.',
        links: ['intonation'],
        kinds: ['steelString', 'classical'],
      },
      {
        title: 'Measure again tomorrow',
        text: 'A neck goes on moving for a day. When it plays the way you like, save a new baseline as next season’s target.',
        links: ['baseline'],
      },
    ],
    differences: {
      electric:
        'Nearly everything adjusts with a screw. Level a floating tremolo before you measure. If you lower the strings, lower the pickups to match: magnets that are too close make notes warble.',
      steelString:
        'The top rises and falls as well as the neck, so put the humidity right first. The truss rod nut is often inside the soundhole. A pickup under the saddle needs the saddle’s base to be dead flat.',
      classical:
        'Higher action is normal, because nylon swings wider. Most have no truss rod, so you measure and record, and a repairer does the adjusting.',
      bass: 'Thick strings need a little more relief and height than an electric guitar’s. Slacken them before you tighten the rod. If its nut is hidden at the heel, the neck may have to come off.',
    },
    repairSigns: [
      'The truss rod or a saddle has run out of travel.',
      'One fret buzzes while its neighbours are clean.',
      'The relief is very different on the two sides of the neck.',
      'The nut slots are too high or too low.',
    ],
  }),
};
