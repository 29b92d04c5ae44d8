// pdfmake requires ES modules, which Node can do and Jest cannot. This is the real library, loaded by Node itself.
module.exports = process.getBuiltinModule('module').createRequire(module.filename)('pdfmake');
