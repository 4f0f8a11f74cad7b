import { meterNameSchema, timezoneSchema } from '@smart-meter/core/api/meters';
import * as z from 'zod';

export const meterDetailsSchema = z.object({ name: meterNameSchema, timezone: timezoneSchema });
