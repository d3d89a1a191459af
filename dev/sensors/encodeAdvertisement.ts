import { type Advertisement, DEFAULT_BLUETOOTH_CONFIG } from "@/domain/advertisement";
import { FOBO_SERVICE_DATA_UUID, FOBO_SERVICE_UUID } from "@/domain/decoders/fobo0126";
import { HRTPMS_SERVICE_UUID } from "@/domain/decoders/hrtpms";
import { SYSGRATION_SERVICE_UUID } from "@/domain/decoders/sysgration";
import { TC_TPMS_SERVICE_UUID } from "@/domain/decoders/tcTpms";
import { WICARLINK_SERVICE_UUID } from "@/domain/decoders/wicarlink";
import type { SensorPacket } from "@/domain/model";
import {
  encodeFobo0126,
  encodeHrtpms,
  encodeStandard,
  encodeSysgration,
  encodeTcTpms,
  encodeWicarlink,
} from "./encodePayloads";

const FORMATS = {
  standard: {
    encodePayload: encodeStandard,
    serviceUuid: DEFAULT_BLUETOOTH_CONFIG.sensorServiceUuid,
  },
  sysgration: { encodePayload: encodeSysgration, serviceUuid: SYSGRATION_SERVICE_UUID },
  wicarlink: { encodePayload: encodeWicarlink, serviceUuid: WICARLINK_SERVICE_UUID },
  hrtpms: { encodePayload: encodeHrtpms, serviceUuid: HRTPMS_SERVICE_UUID },
  "tc-tpms": { encodePayload: encodeTcTpms, serviceUuid: TC_TPMS_SERVICE_UUID },
  "fobo-0126": { encodePayload: encodeFobo0126, serviceUuid: FOBO_SERVICE_UUID },
};

type SensorFormat = keyof typeof FORMATS;

interface EncodeOptions {
  format?: SensorFormat;
  rssi?: number;
  hasServiceUuid?: boolean;
}

/** Builds the advertisement that a sensor sends for `packet`, at the resolution of its format. */
export function encodeAdvertisement(
  packet: SensorPacket,
  { format = "standard", rssi = -60, hasServiceUuid = true }: EncodeOptions = {},
): Advertisement {
  const { encodePayload, serviceUuid } = FORMATS[format];
  const payload = encodePayload(packet);
  const usesServiceData = format === "fobo-0126";
  return {
    deviceId: `sensor-${packet.sensorId}`,
    localName: null,
    rssi,
    manufacturerData: usesServiceData ? null : payload,
    serviceUuids: hasServiceUuid ? [serviceUuid] : [],
    serviceData: usesServiceData ? { [FOBO_SERVICE_DATA_UUID]: payload } : {},
  };
}
