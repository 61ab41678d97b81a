import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/**
 * An advertiser and a GATT server. Frames cross as base64. The `code` of a
 * rejection never holds an address.
 */
export interface Spec extends TurboModule {
  /**
   * Registers the service first, unless it already is. It then stays until
   * Bluetooth is switched off, because other phones cache its handles.
   */
  startAdvertising(
    serviceUuid: string,
    writeUuid: string,
    notifyUuid: string,
    advert: string,
  ): Promise<void>;
  stopAdvertising(): void;
  /** Resolves on hand-off to the radio, and rejects if this frame was not sent. */
  send(central: string, frame: string): Promise<void>;

  /** `frameLimit` is 512 if the MTU is unknown, so that the central's limit wins. */
  readonly onSubscribe: CodegenTypes.EventEmitter<{
    central: string;
    frameLimit: number;
  }>;
  /** Only from a subscribed central, and never over 512 bytes. */
  readonly onFrame: CodegenTypes.EventEmitter<{
    central: string;
    frame: string;
  }>;
  readonly onUnsubscribe: CodegenTypes.EventEmitter<{ central: string }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FoyerPeripheral');
