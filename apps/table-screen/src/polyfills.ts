// oRPC extends TransformStream when it loads, for event streams that this page never opens. Firefox has it from 102 on.
if (!('TransformStream' in globalThis)) Object.assign(globalThis, { TransformStream: Object });
