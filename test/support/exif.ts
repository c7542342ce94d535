/** The GPSAreaInformation value that `addGeotag` writes. */
export const GPS_AREA_NAME = 'Rehearsal room';

const FIELD_TYPES = { ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 };

type IfdEntry = [tag: number, type: number, count: number, value: number];

function encodeUint32s(values: number[]): Buffer {
  return Buffer.from(Uint32Array.from(values).buffer);
}

/** Encodes a little-endian image file directory without a successor. */
function encodeIfd(entries: IfdEntry[]): Buffer {
  const words = entries.flatMap(([tag, type, count, value]) => [
    tag + type * 0x10000,
    count,
    value,
  ]);
  return Buffer.concat([
    Buffer.from([entries.length, 0]),
    encodeUint32s([...words, 0]),
  ]);
}

/** Inserts an EXIF segment with `orientation` and the position 51°30′N 0°7′W. */
export function addGeotag(jpeg: Uint8Array, orientation = 1): Buffer {
  const gpsIfdOffset = 38;
  const dataOffset = 104;
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0II*\0\x08\0\0\0', 'latin1'),
    encodeIfd([
      [0x0112, FIELD_TYPES.short, 1, orientation],
      [0x8825, FIELD_TYPES.long, 1, gpsIfdOffset],
    ]),
    encodeIfd([
      [0x01, FIELD_TYPES.ascii, 2, 'N'.charCodeAt(0)],
      [0x02, FIELD_TYPES.rational, 3, dataOffset],
      [0x03, FIELD_TYPES.ascii, 2, 'W'.charCodeAt(0)],
      [0x04, FIELD_TYPES.rational, 3, dataOffset + 24],
      [0x1c, FIELD_TYPES.undefined, GPS_AREA_NAME.length, dataOffset + 48],
    ]),
    encodeUint32s([51, 1, 30, 1, 0, 1]),
    encodeUint32s([0, 1, 7, 1, 0, 1]),
    Buffer.from(GPS_AREA_NAME),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segmentHeader,
    payload,
    jpeg.subarray(2),
  ]);
}
