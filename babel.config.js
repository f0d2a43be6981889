// React Compiler would outline a callback inside a worklet into a plain function, which throws on the UI thread.
const reactCompilerOptions = { environment: { enableFunctionOutlining: false } };

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': reactCompilerOptions }]] };
