// Jest's replacement for global.css, which only Metro and Vite can compile.
module.exports = {};
