import { BATTERY_RANGE_MILLIVOLTS, createDataView } from "@/domain/decoders/payloadFields";
import { convertFromKpa } from "@/domain/measurements";
import type { SensorPacket } from "@/domain/model";

const SENSOR_ID_PATTERN = /^[0-9A-F]{6}$/;

/** Rounds `value` and saturates it at the range of its field, as a sensor does. */
function quantizeValue(value: number, max = 0xff, min = 0): number {
  return Math.min(max, Math.max(min, Math.round(value)));
}

/** Returns the big-endian bytes of `value`. */
function encodeUint16(value: number, max = 0xffff): number[] {
  const integer = quantizeValue(value, max);
  return [integer >> 8, integer & 0xff];
}

function encodeSensorId({ sensorId }: SensorPacket): number[] {
  if (!SENSOR_ID_PATTERN.test(sensorId)) {
    throw new Error(`sensorId "${sensorId}" does not match ${SENSOR_ID_PATTERN.source}`);
  }
  return [0, 2, 4].map((index) => parseInt(sensorId.slice(index, index + 2), 16));
}

function encodeBattery(
  packet: SensorPacket,
  offsetMillivolts: number,
  stepMillivolts: number,
): number {
  const { empty, full } = BATTERY_RANGE_MILLIVOLTS;
  const millivolts = empty + ((full - empty) * packet.batteryPct) / 100;
  return quantizeValue((millivolts - offsetMillivolts) / stepMillivolts);
}

// Checksums and other bytes that no decoder reads are 0.

export function encodeStandard(packet: SensorPacket): Uint8Array {
  const bytes = new Uint8Array(8);
  bytes.set(encodeSensorId(packet), 0);
  bytes.set(encodeUint16(packet.kpa * 10).reverse(), 3);
  bytes[5] = quantizeValue(packet.tempC + 50);
  bytes[6] = quantizeValue(packet.batteryPct);
  bytes[7] = Number(packet.leakFlag);
  return bytes;
}

export function encodeSysgration(packet: SensorPacket): Uint8Array {
  const bytes = new Uint8Array(18);
  const view = createDataView(bytes);
  bytes.set([0x00, 0x01, 0x80, 0xea, 0xca, ...encodeSensorId(packet)], 0);
  view.setUint32(8, quantizeValue(packet.kpa * 1000, 0xffffffff), true);
  view.setInt32(12, Math.round(packet.tempC * 100), true);
  bytes[16] = quantizeValue(packet.batteryPct);
  bytes[17] = Number(packet.leakFlag);
  return bytes;
}

export function encodeWicarlink(packet: SensorPacket): Uint8Array {
  const pressureSteps = quantizeValue(packet.kpa / 3.144, 0x1ff);
  const bytes = new Uint8Array(17);
  bytes[0] = 0xac;
  bytes[2] = encodeBattery(packet, 1220, 10);
  bytes[3] = pressureSteps & 0xff;
  bytes[4] = quantizeValue(packet.tempC + 55);
  bytes[5] = Number(packet.leakFlag);
  bytes[8] = pressureSteps >> 8;
  bytes.set(encodeSensorId(packet).reverse(), 14);
  return bytes;
}

export function encodeHrtpms(packet: SensorPacket): Uint8Array {
  const bytes = new Uint8Array(11);
  bytes[0] = 0x02;
  bytes[2] = encodeBattery(packet, 1220, 10);
  bytes[3] = quantizeValue(packet.tempC + 50);
  bytes.set(encodeUint16(packet.kpa + 100), 4);
  bytes.set(encodeSensorId(packet), 6);
  return bytes;
}

export function encodeTcTpms(packet: SensorPacket): Uint8Array {
  const bytes = new Uint8Array(11);
  bytes[1] = encodeBattery(packet, 0, 100);
  bytes[2] = quantizeValue(packet.tempC, 127, -128);
  bytes.set(encodeUint16(convertFromKpa(packet.kpa, "psi") * 10 + 146), 3);
  bytes.set(encodeSensorId(packet), 8);
  return bytes;
}

export function encodeFobo0126(packet: SensorPacket): Uint8Array {
  const bytes = new Uint8Array(10);
  bytes.set(encodeSensorId(packet), 3);
  bytes[6] = encodeBattery(packet, 2000, 20);
  bytes[7] = quantizeValue(packet.tempC + 40, 0x7f);
  bytes.set(encodeUint16(packet.kpa, 0x3ff), 8);
  return bytes;
}
