import jpeg from "jpeg-js";
import piexif from "piexifjs";

/** The stored corner that each EXIF orientation displays at the top left, as [isRight, isBottom]. */
const TOP_LEFT_CORNERS = {
  1: [false, false],
  2: [true, false],
  3: [true, true],
  4: [false, true],
  5: [false, false],
  6: [false, true],
  7: [true, true],
  8: [true, false]
};

/** Returns a JPEG with GPS tags that displays as a 3:2 landscape with a red top-left quadrant. */
export function createTaggedJpeg({ orientation = 1, longEdge = 96 } = {}) {
  const shortEdge = (longEdge * 2) / 3;
  const [width, height] =
    orientation >= 5 ? [shortEdge, longEdge] : [longEdge, shortEdge];
  const [isRight, isBottom] = TOP_LEFT_CORNERS[orientation];
  const data = Buffer.alloc(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const isRed = x >= width / 2 === isRight && y >= height / 2 === isBottom;
      data[(y * width + x) * 4 + (isRed ? 0 : 1)] = 255;
    }
  }

  const exif = piexif.dump({
    "0th": {
      [piexif.ImageIFD.Orientation]: orientation,
      [piexif.ImageIFD.Make]: "TestCamera"
    },
    GPS: {
      [piexif.GPSIFD.GPSLatitude]: [
        [52, 1],
        [31, 1],
        [0, 1]
      ],
      [piexif.GPSIFD.GPSLongitude]: [
        [13, 1],
        [24, 1],
        [0, 1]
      ]
    }
  });
  return Buffer.from(
    piexif.insert(exif, jpeg.encode({ data, width, height }, 90).data.toString("binary")),
    "binary"
  );
}
