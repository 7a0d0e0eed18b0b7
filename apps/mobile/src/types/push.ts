/** Asks for permission if need be. Gives `denied` if the rider has refused, and null where there is no push. */
export type GetPushToken = () => Promise<{ token: string } | 'denied' | null>;
