// Loaded outside the sandbox, because in it Expo replaces TextDecoder with one that lacks the UTF-16 that ZXing needs.
const { readFileSync } = require('node:fs');
const { prepareZXingModule, readBarcodes } = require('zxing-wasm/reader');

// By default, the library downloads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) } });

module.exports = { readBarcodes };
