import TcpSocket from 'react-native-tcp-socket';

/**
 * A server for one bind. The library's own reports `close` before the port is
 * free, and never removes its subscriptions to the native module.
 */
export class SingleUseServer extends TcpSocket.Server {
  private resolveReleased = (): void => {};

  /** Resolves when the native socket has closed. */
  readonly released = new Promise<void>(resolve => {
    this.resolveReleased = resolve;
  });

  private readonly closeSubscription = this._eventEmitter.addListener(
    'close',
    (event: { id: number }) => {
      if (event.id === this._id) {
        this.release();
      }
    },
  );

  /** After an error the library calls this itself, and a second native close ends the app. */
  close(): this {
    if (this.listening) {
      super.close();
    }
    return this;
  }

  /** Called directly only after a failed bind, which leaves no socket to close. */
  release(): void {
    this._listeningListener?.remove();
    this._errorListener?.remove();
    this._connectionsListener?.remove();
    this.closeSubscription.remove();
    this.resolveReleased();
  }
}
