import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {getDefaultCameraDevice, useCameraPermission, usePhotoOutput} from 'react-native-vision-camera';
import {Viewfinder} from '..';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const device = {id: 'back'};
const photoOutput = {capturePhotoToFile: jest.fn()};
const requestPermission = jest.fn();

const setPermission = (status) =>
  useCameraPermission.mockReturnValue({
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission,
  });

async function mount(permission) {
  const [ref, statuses] = [createRef(), []];
  const element = (active) => <Viewfinder ref={ref} active={active} onStatus={(status) => statuses.push(status)} />;
  const update = (active = true) => act(async () => screen.rerender(element(active)));
  setPermission(permission);
  render(element(true));
  await update();
  return {ref, statuses, update};
}

beforeEach(() => {
  getDefaultCameraDevice.mockResolvedValue(device);
  usePhotoOutput.mockReturnValue(photoOutput);
  requestPermission.mockReset().mockResolvedValue(false);
});

test('shows the camera and reports ready once, with no "missing" while it looks', async () => {
  const {statuses, update} = await mount('authorized');
  expect(screen.toJSON().props).toMatchObject({device, outputs: [photoOutput], isActive: true});
  await update(false);
  expect(screen.toJSON().props.isActive).toBe(false);
  expect(statuses).toEqual(['ready']);
  expect(requestPermission).not.toHaveBeenCalled();
});

test('reports nothing until the wearer answers the prompt', async () => {
  requestPermission.mockReturnValue(new Promise(() => {}));
  const {statuses, update} = await mount('not-determined');
  expect(statuses).toEqual([]);
  expect(screen.toJSON()).toBeNull();
  setPermission('authorized');
  await update();
  expect(statuses).toEqual(['ready']);
});

test('takes a first refusal on Android as denied, and does not ask again', async () => {
  const {statuses, update} = await mount('not-determined');
  await update();
  expect(statuses).toEqual(['denied']);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('becomes ready when the wearer allows the camera in Settings', async () => {
  const {statuses, update} = await mount('denied');
  expect(screen.toJSON()).toBeNull();
  setPermission('authorized');
  await update();
  expect(statuses).toEqual(['denied', 'ready']);
});

test.each([
  ['finds none', async () => undefined],
  ['fails', () => Promise.reject(new Error('No camera service'))],
])('reports a missing camera when the search %s', async (outcome, search) => {
  getDefaultCameraDevice.mockImplementation(search);
  expect((await mount('authorized')).statuses).toEqual(['missing']);
  expect(screen.toJSON()).toBeNull();
});

test('captures a JPEG and gives its URI', async () => {
  photoOutput.capturePhotoToFile.mockResolvedValue({filePath: '/tmp/My App/a.jpg'});
  const {ref} = await mount('authorized');
  expect(await ref.current.capture()).toBe('file:///tmp/My%20App/a.jpg');
  expect(usePhotoOutput).toHaveBeenCalledWith({containerFormat: 'jpeg'});
});
