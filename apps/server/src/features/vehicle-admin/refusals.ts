import { type Refusal, staffRefusal } from '../../platform';

export const refuse = {
  held: (): Refusal =>
    staffRefusal(409, 'vehicle_held', 'A rider holds this vehicle. Wait, or end their trip first'),
  moving: (): Refusal =>
    staffRefusal(409, 'vehicle_moving', 'The vehicle is moving, so it will not lock'),
  brokerDown: (): Refusal =>
    staffRefusal(
      503,
      'broker_unavailable',
      'The MQTT broker did not do this. Check it and the server’s log, then try again',
    ),
};
