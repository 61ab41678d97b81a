import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** An advertiser and a GATT server. Frames cross as base64. */
export interface Spec extends TurboModule {
  /** Publishes the service afresh, and resolves once it is advertised. */
  open(
    serviceUuid: string,
    writeUuid: string,
    notifyUuid: string,
    advert: string,
  ): Promise<void>;
  stopAdvertising(): void;
  /** Forgets every caller, with no `onUnsubscribe`. */
  close(): void;
  /** Resolves on hand-off to the radio, and rejects if the caller has gone. */
  send(caller: string, frame: string): Promise<void>;

  readonly onSubscribe: CodegenTypes.EventEmitter<{
    caller: string;
    frameLimit: number;
  }>;
  /** Only from a subscribed caller, and never over 512 bytes. */
  readonly onFrame: CodegenTypes.EventEmitter<{
    caller: string;
    frame: string;
  }>;
  readonly onUnsubscribe: CodegenTypes.EventEmitter<{ caller: string }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FoyerPeripheral');
