/** The WebSocket of every test. It opens no connection; a test calls its handlers as the server would. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  receiveEvent(type: string): void {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}
