import productionConfig from '../app.json' with { type: 'json' };

// Paths are relative to the project root, which is one directory deeper here.
export default JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../'));
