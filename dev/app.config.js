import productionConfig from '../app.json' with { type: 'json' };

// Asset paths are relative to the project root, which is one directory deeper here.
export default JSON.parse(JSON.stringify(productionConfig).replaceAll('./assets/', '../assets/'));
