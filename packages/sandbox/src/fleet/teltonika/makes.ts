import type { Action } from '@scooter/server/vehicles';
import type { Make } from './imei';

/** What a make of vehicle understands and shows. It is written apart from the server's profiles. */
export interface Wiring {
  commands: Partial<Record<Action, RegExp>>;
  lock: { id: number; whenLocked: 0 | 1 };
  topCaseId: number;
}

export const WIRINGS: Record<Make, Wiring> = {
  askoll: {
    commands: {
      lock: /^askoll_unlock[ :]?1$/,
      unlock: /^askoll_unlock[ :]?0$/,
      open_top_case: /^askoll_tc$/,
      horn: /^askoll_horn$/,
    },
    lock: { id: 846, whenLocked: 1 },
    topCaseId: 844,
  },
  govecs: {
    commands: {
      lock: /^!?govecs_lock$/,
      unlock: /^!?govecs_unlock$/,
      open_top_case: /^!?govecs_openbox:1$/,
      horn: /^!?govecs_horn$/,
    },
    lock: { id: 1121, whenLocked: 0 },
    topCaseId: 844,
  },
  outputs: {
    commands: {
      lock: /^setdigout 0\?/,
      unlock: /^setdigout 1\?/,
      open_top_case: /^setdigout \?1/,
    },
    lock: { id: 179, whenLocked: 0 },
    topCaseId: 180,
  },
};

export function actionOf({ commands }: Wiring, text: string): Action | undefined {
  return (Object.keys(commands) as Action[]).find((action) => commands[action]?.test(text));
}
