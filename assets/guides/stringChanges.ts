import type { Guide } from './Guide';

export const stringChanges: Guide = {
  title: 'String changes',
  summary: 'Fit a new set that stays in tune',
  duration: '30 minutes',
  frequency: 'When the strings go dull',
  buildArticle: ({ formatDistance }) => ({
    introduction:
      'Run a finger along the underside of each string. Grime, rust or dents over the frets mean the set is finished, and so does a chord that sounds sour although the open strings are in tune.',
    tools: [
      { name: 'New strings of the same gauge or tension' },
      { name: 'Wire cutters' },
      { name: 'String winder' },
      {
        name: 'Bridge pin puller, often a notch in the winder',
        kinds: ['steelString'],
      },
      { name: 'Hex keys, if the nut or bridge locks', kinds: ['electric'] },
      { name: 'A piece of card to shield the top', kinds: ['classical'] },
      { name: 'Soft pencil and a cotton cloth' },
      { name: 'Two towels' },
    ],
    cautions: [
      {
        title: 'Slacken before you cut',
        text: 'A string cut at pitch whips. Keep your face away from the strings while you tune up, too.',
      },
      {
        title: 'Never fit steel strings',
        text: 'They pull about twice as hard as nylon and can tear the bridge off.',
        kinds: ['classical'],
      },
      {
        title: 'A new gauge means a new setup',
        text: 'Heavier or lighter strings move the neck, and thicker ones may jam in the nut.',
        kinds: ['electric', 'steelString', 'bass'],
      },
    ],
    steps: [
      {
        title: 'Lay it down',
        text: 'Put the instrument on one towel and roll the other under the neck, so that the headstock is clear of the table. Take a photo of the tuners and the bridge to copy later.',
      },
      {
        title: 'Take off one string',
        text: 'Start with the lowest and leave the others at pitch, so that the neck and bridge stay put. Unwind it until it flops, free it from the tuner and snip off the curly end.',
      },
      {
        title: 'Clean underneath',
        text: 'Wipe the strip of fretboard you have uncovered. Rub the pencil point in the nut slot: graphite lets the string slide as you tune.',
        relatedGuide: 'fretboard-conditioning',
      },
      {
        title: 'Thread the bridge',
        text: 'Draw the old string out and feed the new one along the same path, through the body, bridge or tailpiece. Pull until the ball end is home, then lay the string in its saddle.',
        kinds: ['electric', 'bass'],
      },
      {
        title: 'Seat the ball end',
        text: 'Lift the pin straight out and remove the old string. Bend the new one slightly just above the ball, drop it in and follow it with the pin, groove towards the neck. Hold the pin with your thumb and pull the string until the ball catches under the top.',
        figure: 'bridgePin',
        kinds: ['steelString'],
      },
      {
        title: 'Tie it to the bridge',
        text: `Untie the old string and lay the card behind the bridge. Push ${formatDistance(80)} of the new one through the hole from the soundhole side. Bring the tail back over the block, under the string, then wrap it round itself: once for a wound string, two or three times for a plain one. The last wrap must sit behind the back edge of the block. Pull it snug.`,
        figure: 'tieBlock',
        kinds: ['classical'],
      },
      {
        title: 'Measure the slack',
        text: `Pull the string straight through the hole in the post, then draw about ${formatDistance(40)} back for a wound string or ${formatDistance(60)} for a plain one. Kink it where it leaves the hole.`,
        kinds: ['electric', 'steelString'],
      },
      {
        title: 'Bend, then cut',
        text: `Measure about ${formatDistance(90)} past the post and bend the string to a right angle, which stops the winding from slipping on its core. Cut ${formatDistance(12)} beyond the bend and push that end down the hole in the middle of the post.`,
        kinds: ['bass'],
      },
      {
        title: 'Wind downwards',
        text: 'Keep the string taut with one hand and wind it on the same side of the post as in your photo. Each turn goes below the last, without crossing. Aim for two or three turns on a wound string, and four or five on a plain one.',
        figure: 'tunerPost',
        kinds: ['electric', 'steelString', 'bass'],
      },
      {
        title: 'Lock it on the roller',
        text: 'Pass the string through the roller with a little slack, bring the end back and loop it under the string twice. Wind so that the string runs over the top of the roller and stays clear of the wood.',
        kinds: ['classical'],
      },
      {
        title: 'Bring it up to pitch',
        text: 'Check that the string is in its nut slot, and pluck it as you wind. Compare it with its neighbour: if it feels much tighter, you have gone past the note. Then change the other strings in the same way.',
        links: ['tuner'],
      },
      {
        title: 'Stretch and trim',
        text: 'Lift each string a finger’s width at the 12th fret, let it down and retune. Repeat until it stops going flat, usually three or four times. Cut any loose ends close to the posts.',
        kinds: ['electric', 'steelString', 'bass'],
      },
      {
        title: 'Trim and let them settle',
        text: 'Trim both ends so that nothing touches the top and buzzes. Nylon goes flat for a few days. Retune often and don’t tug it: hard stretching leaves thin spots that play out of tune.',
        kinds: ['classical'],
      },
      {
        title: 'Check the intonation',
        text: 'Once the set holds its pitch, compare each open string with its 12th-fret note. Fresh strings give the truest answer.',
        links: ['intonation'],
      },
    ],
    differences: {
      electric:
        'Locking tuners need no slack: pull the string tight, clamp it and tune. With a double-locking tremolo, open the nut clamps first, cut off the ball ends and clamp the strings in the saddles. A floating bridge takes several rounds of tuning.',
      steelString:
        'The pin only nudges the ball sideways. If it creeps up as you tune, the ball is sitting on its tip: slacken the string and seat it again. The saddle is usually loose, so note which way round it goes.',
      classical:
        'The strings are tied, not anchored by a ball. The wound basses wear out well before the trebles, so many players change them twice as often.',
      bass: 'Buy the right scale length, and longer still if the strings go through the body. Let each string untwist before you anchor it. Roundwounds last for months and flatwounds for years.',
    },
    repairSigns: [
      'Strings keep breaking in the same spot.',
      'A string pings or jumps in pitch as you tune, even with graphite in the slot.',
      'A gap has opened under the back of a glued bridge.',
    ],
  }),
};
