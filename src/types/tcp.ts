export interface TcpConnection {
  remoteAddress: string;
  /** Sends an interim response. Ignored after the connection has closed. */
  write(bytes: Uint8Array): void;
  /** Sends the final bytes, then closes. Ignored after the connection has closed. */
  end(bytes: Uint8Array): void;
  /** Closes at once. Ignored after the connection has closed. */
  destroy(): void;
}

export interface TcpConnectionListener {
  onData(bytes: Uint8Array): void;
  onClose(): void;
}

export interface TcpListenOptions {
  host: string;
  port: number;
  onConnection(connection: TcpConnection): TcpConnectionListener;
  /** The socket failed after it had started to listen, and is closed. */
  onError(error: Error): void;
}

export interface TcpListener {
  close(): Promise<void>;
}

export type TcpListenResult =
  | { status: 'listening'; listener: TcpListener }
  | { status: 'portInUse' }
  | { status: 'failed' };

export interface TcpServer {
  listen(options: TcpListenOptions): Promise<TcpListenResult>;
}
