// Joins gestures to the worklets runtime, which is C++.
exports.installUIRuntimeBindings = () => undefined;
