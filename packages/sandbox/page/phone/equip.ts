import { fitCamera } from './camera';
import { fitGps } from './gps';
import { fitRadio } from './radio';
import { replace, type Frame } from './state';

/** Called by the framed app's page before any of the app's code runs. */
export function equipPhone(frame: Frame): void {
  replace(frame.navigator, 'permissions', {
    query: async () => Object.assign(new frame.EventTarget(), { state: 'granted' }),
  });
  fitGps(frame);
  fitCamera(frame);
  fitRadio(frame);
}
