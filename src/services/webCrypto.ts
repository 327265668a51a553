interface AesGcmParameters {
  name: 'AES-GCM';
  iv: Uint8Array;
  additionalData: Uint8Array;
}

/** The subset of the WebCrypto API that the app calls. */
export interface WebCrypto {
  getRandomValues(array: Uint8Array): Uint8Array;
  subtle: {
    digest(algorithm: 'SHA-256', data: Uint8Array): Promise<ArrayBuffer>;
    importKey(
      format: 'raw',
      keyData: Uint8Array,
      algorithm: { name: 'PBKDF2' },
      isExtractable: boolean,
      usages: ['deriveKey'],
    ): Promise<object>;
    deriveKey(
      algorithm: {
        name: 'PBKDF2';
        hash: 'SHA-256';
        salt: Uint8Array;
        iterations: number;
      },
      baseKey: object,
      derivedKeyAlgorithm: { name: 'AES-GCM'; length: 256 },
      isExtractable: boolean,
      usages: Array<'encrypt' | 'decrypt'>,
    ): Promise<object>;
    encrypt(
      algorithm: AesGcmParameters,
      key: object,
      data: Uint8Array,
    ): Promise<ArrayBuffer>;
    decrypt(
      algorithm: AesGcmParameters,
      key: object,
      data: Uint8Array,
    ): Promise<ArrayBuffer>;
  };
}
