import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, OpaqueIdSchema, TimestampSchema } from './fields';
import { createSingleLineTextSchema } from './text';

export const DEVICE_NAME_MAX_LENGTH = 30;
/** The server keeps the devices that were seen most recently. */
export const MAX_PAIRED_DEVICE_COUNT = 20;

export const DeviceNameSchema = createSingleLineTextSchema(1, DEVICE_NAME_MAX_LENGTH);

export const PairedDeviceSchema = v.object({
  /** The `deviceId` of the match events that this device captures. */
  id: OpaqueIdSchema,
  kind: v.picklist(['watch', 'button']),
  name: DeviceNameSchema,
  lastSeenAt: TimestampSchema,
  /** Null if the device does not report it. */
  batteryPercent: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100))),
});
export type PairedDevice = v.InferOutput<typeof PairedDeviceSchema>;

export const devicesContract = {
  list: oc
    .route({ method: 'GET', path: '/v1/me/devices', summary: 'List paired watches and buttons, latest seen first' })
    .output(v.object({ devices: v.array(PairedDeviceSchema) })),
  save: oc
    .route({ method: 'PUT', path: '/v1/me/devices/{id}', summary: 'Create or replace a paired device' })
    .input(PairedDeviceSchema)
    .output(EmptyResponseSchema),
  delete: oc
    .route({ method: 'DELETE', path: '/v1/me/devices/{id}', summary: 'Forget a paired device' })
    .input(v.object({ id: OpaqueIdSchema }))
    .output(EmptyResponseSchema),
};
