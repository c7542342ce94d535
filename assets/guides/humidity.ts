import type { Guide } from './Guide';

export const humidity: Guide = {
  title: 'Humidity',
  summary: 'Spot dry or damp wood and bring it back',
  duration: '5 minutes',
  frequency: 'Every week',
  buildArticle: ({ minHumidity, maxHumidity }) => ({
    introduction: `Wood shrinks in dry air and swells in damp air. Keep your instruments between ${minHumidity} and ${maxHumidity} relative humidity, and aim for the upper half of that range, where most are built. One bad day rarely matters. Weeks of them do, and so do sudden swings.`,
    tools: [
      { name: 'Digital hygrometer' },
      { name: 'For dry air: a case or room humidifier, and distilled water' },
      { name: 'For damp air: silica gel or a dehumidifier' },
      { name: 'Or, for both: two-way humidity packs' },
      { name: 'Table salt, a bottle cap and an airtight box' },
    ],
    cautions: [
      {
        title: 'Change it slowly',
        text: 'No steamy bathrooms, hair dryers or radiators. Fast changes crack wood and finish.',
      },
      {
        title: 'Damp, never dripping',
        text: 'Wring out a sponge humidifier and dry its outside. Drips stain wood and loosen glue.',
      },
    ],
    steps: [
      {
        title: 'Check the hygrometer',
        text: 'Once a year, fill the cap with salt and wet it until it is like damp sand. Shut it in the box with the hygrometer overnight. The air inside settles at 75%, so any other reading shows how far yours is out.',
      },
      {
        title: 'Measure where the instrument lives',
        text: 'Put the hygrometer in the case or beside the stand, away from windows and heaters, and give it an hour. Log it every week, and every day when the heating first comes on.',
        links: ['room'],
      },
      {
        title: 'Read the top',
        text: 'Look across the top just behind the bridge. A slight dome is healthy. A dry top sinks, so the strings drop and buzz. A damp one bulges, so the action rises and the tone goes dull.',
        figure: 'topShapes',
        kinds: ['steelString', 'classical'],
      },
      {
        title: 'Read the neck',
        text: 'A dry fretboard gets narrower and the frets don’t, so their ends stick out. New buzz or a change of action after a change of weather points to humidity too.',
        links: ['snagTest'],
      },
      {
        title: `Below ${minHumidity}: add moisture`,
        text: 'Keep the instrument in its closed case with a humidifier, and check every few days that it hasn’t dried out. For instruments on stands, run a room humidifier with the door shut and its mist pointing away from them. Turning the heating down helps as well.',
      },
      {
        title: `Above ${maxHumidity}: take moisture away`,
        text: 'Run a dehumidifier or air conditioning, or move to a drier room. Air the empty case, then close it with the instrument and some silica gel inside. Take the gel out once the readings are stable, and don’t mix it with two-way packs.',
      },
      {
        title: 'Wait before you adjust',
        text: 'Wood lags behind the air. Give it two weeks of stable readings, then measure the action and relief. Often they have come back by themselves.',
        links: ['baseline'],
        relatedGuide: 'seasonal-setup',
      },
    ],
    differences: {
      electric:
        'A solid body hardly moves, but the neck does: expect sharp fret ends and changing relief. Damp air corrodes strings, pots and jacks. Treat a hollow body like an acoustic.',
      steelString:
        'A thin, solid top is most at risk, and can crack in one heated winter. Hang the humidifier in the soundhole, and put a second under the headstock in very dry weather. Laminated bodies are tougher.',
      classical:
        'The top is thinner still, and there is usually no truss rod to correct the neck. Keep it in its case, and check that a soundhole humidifier suits the wider string spacing.',
      bass: 'The long neck shows small changes as large ones, so buzz or high action is often the first sign. Put a case humidifier near the neck.',
    },
    repairSigns: [
      'Any crack or open seam. Slacken the strings, and keep fingers and polish out of it.',
      'The bridge is lifting, or something rattles inside the body.',
      'The action is still wrong after a month of stable readings.',
    ],
  }),
};
