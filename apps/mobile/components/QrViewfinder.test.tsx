import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { readQr } from '@/lib/qr/readQr';
import QrViewfinder from './QrViewfinder';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/lib/qr/readQr', () => ({ readQr: jest.fn() }));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'still.jpg' }) }));
    useEffect(() => onCameraReady());
    return null;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

test('it looks past failed stills and other QR codes until it sees ours', async () => {
  useCameraPermissions.mockReturnValue([{ granted: true }]);
  readQr
    .mockRejectedValueOnce(new Error('Not ready'))
    .mockResolvedValueOnce('https://menu.example.test')
    .mockResolvedValue('AB3DEF');
  const onCode = jest.fn();
  render(<QrViewfinder onCode={onCode} />);
  await waitFor(() => expect(onCode.mock.calls).toEqual([['AB3DEF']]), { timeout: 10_000 });
  expect(screen.getByText('That QR code isn’t from this app.')).toBeOnTheScreen();
});

test('a denied camera leads to the settings', () => {
  useCameraPermissions.mockReturnValue([{ granted: false }]);
  render(<QrViewfinder onCode={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});
