import * as fc from "fast-check";
import jpeg from "jpeg-js";

import { stripJpegMetadata } from "@/domain/images/jpegMetadata";

import { createTaggedJpeg } from "../support/images";
import { assertProperty } from "../support/property";

const original = createTaggedJpeg();
const stripped = Buffer.from(stripJpegMetadata(original));

test("removes the EXIF segment", () => {
  expect(jpeg.decode(original).exifBuffer).toBeDefined();
  expect(jpeg.decode(stripped).exifBuffer).toBeUndefined();
});

test("keeps every pixel", () => {
  expect(jpeg.decode(stripped).data.equals(jpeg.decode(original).data)).toBe(true);
});

test("removes any application segment, comment and trailing data", () => {
  const markers = fc.oneof(fc.integer({ min: 0xe0, max: 0xef }), fc.constant(0xfe));
  assertProperty(
    fc.property(
      markers,
      fc.uint8Array({ maxLength: 200 }),
      fc.constantFrom(2, original.length - 2),
      (marker, payload, offset) => {
        const segment = Buffer.from([0xff, marker, 0, payload.length + 2, ...payload]);
        const tagged = Buffer.concat([
          original.subarray(0, offset),
          segment,
          original.subarray(offset),
          payload
        ]);
        expect(stripped.equals(stripJpegMetadata(tagged))).toBe(true);
      }
    )
  );
});

test("rejects a file truncated at any length", () => {
  assertProperty(
    fc.property(fc.nat(original.length - 1), (length) => {
      expect(() => stripJpegMetadata(original.subarray(0, length))).toThrow();
    })
  );
});
