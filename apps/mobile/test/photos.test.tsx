import { beginRide, type Ride } from '@scooter/sandbox/testing/ride';
import { readTrip } from '@scooter/sandbox/testing/ride-checks';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import sharp from 'sharp';
import { openApp, press, sandbox } from './support/app';
import { phone } from './support/phone';

let uploaded: ArrayBuffer;
axios.interceptors.request.use((request) => {
  if (request.url?.endsWith('/photo')) uploaded = request.data;
  return request;
});

/** Ends a trip on the phone, and gives it once the server has its photo. */
async function finishWithPhoto(): Promise<Ride> {
  const ride = await beginRide(sandbox);
  await ride.rider.call('POST /trips/:id/park', { params: ride.params, body: {} });
  await openApp(ride.rider, ride.vehicle);
  await press(/helmets/, 'checkbox');
  await press('Take the parking photo');
  await waitFor(async () =>
    expect(await readTrip(ride)).toMatchObject({
      state: 'ended',
      parkingPhotoUrl: expect.any(String),
    }),
  );
  return ride;
}

async function uploadedSize() {
  const { width, height } = await sharp(Buffer.from(uploaded)).metadata();
  return [width, height];
}

test.each([
  { taken: [4032, 3024], sent: [1280, 960] },
  { taken: [3024, 4032], sent: [960, 1280] },
  { taken: [640, 480], sent: [640, 480] },
])('a photo of $taken pixels is uploaded at $sent', async ({ taken: [width, height], sent }) => {
  phone.cameraSize = { width, height };
  await finishWithPhoto();
  expect(await uploadedSize()).toEqual(sent);
});

test('a photo that cannot be shrunk is uploaded whole', async () => {
  phone.whileResizing = () => Promise.reject(new Error('Out of memory'));
  await finishWithPhoto();
  expect(await uploadedSize()).toEqual([3024, 4032]);
});

test('the meter stops at the shutter, however long the shrinking takes', async () => {
  let shrinkingFrom = NaN;
  phone.whileResizing = async () => {
    shrinkingFrom = +(await sandbox.now());
    await sandbox.advance(600);
    // The app has heard of the skip once its timer shows ten minutes or more.
    await screen.findByText(/^([1-5]\d|\d+:\d\d):\d\d$/);
  };
  const ride = await finishWithPhoto();
  expect(await uploadedSize()).toEqual([960, 1280]);
  const { endAt, timeline } = await readTrip(ride);
  expect(Date.parse(endAt!)).toBeLessThanOrEqual(shrinkingFrom);
  const ended = timeline.find(({ kind }) => kind === 'ended')!;
  expect(Date.parse(ended.at)).toBeGreaterThanOrEqual(shrinkingFrom + 600_000);
});
