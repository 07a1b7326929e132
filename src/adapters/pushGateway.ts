/** Carries notifications to members' devices. */
export interface PushGateway {
  /** Assigns this device's token to the signed-in member. */
  register(token: string): Promise<void>;
  send(memberIds: string[], title: string, body: string): Promise<void>;
}
