rules_version = '2';

// docs/data.md describes the documents and transactions. Each write of a transaction checks the
// state that the others must leave ("After"), so a partial transaction is denied. Phone clocks can
// jump, so a client time is never ordered against another time.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(fleetId, roles) {
      let profile = get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
      return profile.fleetId == fleetId && profile.role in roles && profile.disabled == false;
    }

    function hasFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isCreatedNow(documentPath) {
      return !exists(documentPath) && existsAfter(documentPath);
    }

    function isText(value, maxLength) {
      return value is string && value.size() >= 1 && value.size() <= maxLength;
    }

    function isId(value) {
      return value.matches('[^/]{1,128}');
    }

    function isTime(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z');
    }

    function isOptionalTime(value) {
      return value == null || isTime(value);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow read: if request.auth != null && hasRole(resource.data.fleetId, ['admin']);
    }

    match /fleets/{fleetId} {
      allow get: if isMember();

      function isMember() {
        return request.auth != null && hasRole(fleetId, ['admin', 'driver']);
      }

      function isAdmin() {
        return request.auth != null && hasRole(fleetId, ['admin']);
      }

      function isDriver() {
        return request.auth != null && hasRole(fleetId, ['driver']);
      }

      function isOwner(driverId) {
        return isUser(driverId) && isDriver();
      }

      // A driver reads an absent record to learn whether an earlier attempt has committed.
      function canReadRecord(ownerField) {
        return isAdmin() || (isDriver() && (resource == null || isUser(resource.data[ownerField])));
      }

      function getPath(collectionId, documentId) {
        return /databases/$(database)/documents/fleets/$(fleetId)/$(collectionId)/$(documentId);
      }

      function getVehicleAfter(vehicleId) {
        return getAfter(getPath('vehicles', vehicleId)).data;
      }

      function getCouplingAfter(couplingId) {
        return getAfter(getPath('couplings', couplingId)).data;
      }

      function getBindingId(vehicleId, position) {
        return vehicleId + '_' + position;
      }

      function getSensorIdBefore(vehicleId, position) {
        let bindingPath = getPath('bindings', getBindingId(vehicleId, position));
        return exists(bindingPath) ? get(bindingPath).data.sensorId : null;
      }

      function getSensorIdAfter(vehicleId, position) {
        let bindingPath = getPath('bindings', getBindingId(vehicleId, position));
        return existsAfter(bindingPath) ? getAfter(bindingPath).data.sensorId : null;
      }

      function listVehicleIds(coupling) {
        return [coupling.tractorId].concat(coupling.trailerIds);
      }

      function getOpenCouplingIdAfter() {
        let pointerPath = getPath('openCouplings', request.auth.uid);
        return existsAfter(pointerPath) ? getAfter(pointerPath).data.couplingId : null;
      }

      function listHeldVehicleIdsAfter() {
        let couplingId = getOpenCouplingIdAfter();
        return couplingId == null ? [] : listVehicleIds(getCouplingAfter(couplingId));
      }

      // A delete carries no data, so the writes of a rotation find its log through lastRotationId.
      function getNewRotation() {
        let pointer = getAfter(getPath('openCouplings', request.auth.uid)).data;
        let logPath = getPath('rotationLogs', pointer.lastRotationId);
        return exists(logPath) ? null : getAfter(logPath).data;
      }

      // Deleting a vehicle or changing its layout releases up to 24 sensors. That exceeds the 20
      // documents that one commit's rules may read, so those releases are not checked in pairs.
      function removesPositions(vehicleId) {
        let before = get(getPath('vehicles', vehicleId)).data;
        let after = getVehicleAfter(vehicleId);
        return after.coupledBy == null
          && (after.deletedAt != null || !after.positions.hasAll(before.positions));
      }

      match /vehicles/{vehicleId} {
        allow read: if isMember();
        allow create: if isAdmin() && setsSyncTimestamp() && isCreation(request.resource.data);
        allow update: if setsSyncTimestamp() && resource.data.deletedAt == null && (isAdmin()
          ? isAdminUpdate(resource.data, request.resource.data)
          : isDriver() && isDriverUpdate(resource.data, request.resource.data));

        function setsSyncTimestamp() {
          return request.resource.data.syncTimestamp == request.time;
        }

        function isCreation(vehicle) {
          return hasFields(vehicle, ['fleetId', 'type', 'unitNumber', 'unitNumberKey', 'vin',
              'make', 'model', 'year', 'axles', 'positions', 'defaultLimits', 'coupledBy',
              'updatedAt', 'deletedAt', 'syncTimestamp'])
            && vehicle.fleetId == fleetId
            && vehicle.coupledBy == null
            && vehicle.deletedAt == null
            && isTime(vehicle.updatedAt)
            && hasValidSettings(vehicle);
        }

        function isAdminUpdate(before, after) {
          return movesUpdatedAt(before, after)
            && (changesOnly(['lastChangedSensors', 'updatedAt', 'syncTimestamp'])
              ? isBindingChange(after.lastChangedSensors.values())
              : isDeletion(before, after) || isSettingsChange(before, after));
        }

        function isDriverUpdate(before, after) {
          return changesOnly(['coupledBy', 'syncTimestamp'])
            ? isHolderChange(before, after)
            : isRotation(before, after);
        }

        function movesUpdatedAt(before, after) {
          return isTime(after.updatedAt) && after.updatedAt != before.updatedAt;
        }

        function isDeletion(before, after) {
          return after.deletedAt != null
            && changesOnly(['deletedAt', 'updatedAt', 'syncTimestamp'])
            && isTime(after.deletedAt)
            && before.coupledBy == null
            && releasesUnitNumber(before);
        }

        function isBindingChange(positions) {
          return positions.size() <= 24 && changesSensor(positions[0]);
        }

        function changesSensor(position) {
          return getSensorIdBefore(vehicleId, position) != getSensorIdAfter(vehicleId, position);
        }

        function isSettingsChange(before, after) {
          return changesOnly(['type', 'unitNumber', 'unitNumberKey', 'vin', 'make', 'model',
              'year', 'axles', 'positions', 'defaultLimits', 'updatedAt', 'syncTimestamp'])
            && (after.type == before.type || before.coupledBy == null)
            && (after.unitNumberKey == before.unitNumberKey || releasesUnitNumber(before))
            && hasValidSettings(after);
        }

        function isHolderChange(before, after) {
          return vehicleId in listHeldVehicleIdsAfter()
            ? before.coupledBy == null && isUser(after.coupledBy)
            : isUser(before.coupledBy) && after.coupledBy == null;
        }

        function isRotation(before, after) {
          return changesOnly(['updatedAt', 'syncTimestamp'])
            && movesUpdatedAt(before, after)
            && getNewRotation().vehicleId == vehicleId;
        }

        function releasesUnitNumber(vehicle) {
          return !existsAfter(getPath('unitNumberClaims', vehicle.unitNumberKey));
        }

        function claimsUnitNumber(unitNumberKey) {
          return getAfter(getPath('unitNumberClaims', unitNumberKey)).data.vehicleId == vehicleId;
        }

        function hasValidSettings(vehicle) {
          return vehicle.type in ['tractor', 'trailer']
            && isText(vehicle.unitNumber, 20)
            && claimsUnitNumber(vehicle.unitNumberKey)
            && (vehicle.vin == null || vehicle.vin.matches('.{17}'))
            && (vehicle.make == null || isText(vehicle.make, 100))
            && (vehicle.model == null || isText(vehicle.model, 100))
            && (vehicle.year == null || isYear(vehicle.year))
            && areValidLimits(vehicle.defaultLimits)
            && isValidLayout(vehicle.axles, vehicle.positions);
        }

        function isYear(value) {
          return value is int && value >= 1900 && value <= 2100;
        }

        // Ordering a value that is absent or not a number is an error, which denies the write.
        function areValidLimits(limits) {
          return limits.size() == 3
            && limits.lowKpa >= 100 && limits.lowKpa < limits.highKpa && limits.highKpa <= 1200
            && limits.highTempC >= 40 && limits.highTempC <= 120;
        }

        // Rules have no loops. Six axles with their own limits come close to the limit of 1,000
        // evaluated expressions per write.
        function isValidLayout(axles, positions) {
          let axleCount = axles.size();
          return axleCount <= 6 && positions == listAxlePositions(axles[0], 1)
            .concat(listAxlePositions(axles[1], 2))
            .concat(axleCount > 2 ? listAxlePositions(axles[2], 3) : [])
            .concat(axleCount > 3 ? listAxlePositions(axles[3], 4) : [])
            .concat(axleCount > 4 ? listAxlePositions(axles[4], 5) : [])
            .concat(axleCount > 5 ? listAxlePositions(axles[5], 6) : []);
        }

        // Returns null for an invalid axle, which makes concat() fail and denies the write.
        function listAxlePositions(axle, index) {
          let template = axle.dual ? 'A#-L-O,A#-L-I,A#-R-I,A#-R-O' : 'A#-L,A#-R';
          return isValidAxle(axle, index) ? template.replace('#', string(index)).split(',') : null;
        }

        function isValidAxle(axle, index) {
          return axle.size() == 3
            && axle.index == index
            && (axle.limits == null || areValidLimits(axle.limits));
        }
      }

      match /unitNumberClaims/{unitNumberKey} {
        allow get: if isAdmin();
        allow create: if isAdmin()
          && hasFields(request.resource.data, ['vehicleId'])
          && isUsedAfter(request.resource.data.vehicleId);
        allow delete: if isAdmin() && !isUsedAfter(resource.data.vehicleId);

        function isUsedAfter(vehicleId) {
          let vehicle = getVehicleAfter(vehicleId);
          return vehicle.unitNumberKey == unitNumberKey && vehicle.deletedAt == null;
        }
      }

      match /bindings/{bindingId} {
        allow read: if isMember();
        allow create: if isAdmin() && bindsSensor(request.resource.data);
        allow update: if isAdmin()
          && bindsSensor(request.resource.data)
          && releasesSensor(resource.data);
        allow delete: if isAdmin()
          && (removesPositions(resource.data.vehicleId) || releasesSensor(resource.data));

        allow create, update: if isDriver() && isValidBinding(request.resource.data) && isRotated();
        allow delete: if isDriver() && isRotated();

        function isValidBinding(binding) {
          return hasFields(binding, ['vehicleId', 'position', 'sensorId', 'boundAt', 'boundBy'])
            && bindingId == getBindingId(binding.vehicleId, binding.position)
            && binding.sensorId.matches('[0-9A-F]{6,8}')
            && isTime(binding.boundAt)
            && isUser(binding.boundBy);
        }

        function bindsSensor(binding) {
          let vehicle = getVehicleAfter(binding.vehicleId);
          let claimPath = getPath('sensorClaims', binding.sensorId);
          return isValidBinding(binding)
            && vehicle.deletedAt == null
            && binding.position in vehicle.positions
            && binding.position == vehicle.lastChangedSensors[binding.sensorId]
            && isCreatedNow(claimPath)
            && getAfter(claimPath).data.vehicleId == binding.vehicleId;
        }

        function releasesSensor(binding) {
          return !existsAfter(getPath('sensorClaims', binding.sensorId));
        }

        function isRotated() {
          let rotation = getNewRotation();
          return bindingId == getBindingId(rotation.vehicleId, rotation.fromPosition)
            || bindingId == getBindingId(rotation.vehicleId, rotation.toPosition);
        }
      }

      // A claim has no position, so it finds its binding through the vehicle's lastChangedSensors.
      match /sensorClaims/{sensorId} {
        allow get: if isAdmin();
        allow create: if isAdmin()
          && hasFields(request.resource.data, ['vehicleId'])
          && isBoundNow(request.resource.data.vehicleId);
        allow delete: if isAdmin()
          && (removesPositions(resource.data.vehicleId) || isUnboundNow(resource.data.vehicleId));

        function isBoundNow(vehicleId) {
          let vehicle = getVehicleAfter(vehicleId);
          return vehicle.syncTimestamp == request.time
            && getSensorIdAfter(vehicleId, vehicle.lastChangedSensors[sensorId]) == sensorId;
        }

        function isUnboundNow(vehicleId) {
          let vehicle = getVehicleAfter(vehicleId);
          let position = vehicle.lastChangedSensors[sensorId];
          return vehicle.syncTimestamp == request.time
            && getSensorIdBefore(vehicleId, position) == sensorId
            && getSensorIdAfter(vehicleId, position) != sensorId;
        }
      }

      match /couplings/{couplingId} {
        allow read: if canReadRecord('driverId');
        // A coupling that is created already ended records a lost attempt and claims nothing.
        allow create: if isOwner(request.resource.data.driverId)
          && isValidCoupling(request.resource.data)
          && (request.resource.data.endedAt != null || holdsVehicles(request.resource.data));
        allow update: if isOwner(resource.data.driverId)
          && resource.data.endedAt == null
          && changesOnly(['endedAt'])
          && isTime(request.resource.data.endedAt)
          && releasesVehicles(resource.data);

        function isValidCoupling(coupling) {
          return hasFields(coupling,
              ['driverId', 'tractorId', 'trailerIds', 'startedAt', 'endedAt', 'endedBy'])
            && areValidVehicleIds(listVehicleIds(coupling))
            && isTime(coupling.startedAt)
            && isOptionalTime(coupling.endedAt)
            && coupling.endedBy == null;
        }

        function areValidVehicleIds(vehicleIds) {
          return vehicleIds.size() <= 3
            && vehicleIds.toSet().size() == vehicleIds.size()
            && isId(vehicleIds[0])
            && (vehicleIds.size() < 2 || isId(vehicleIds[1]))
            && (vehicleIds.size() < 3 || isId(vehicleIds[2]));
        }

        function holdsVehicles(coupling) {
          return getOpenCouplingIdAfter() == couplingId
            && isHeldAfter(coupling.tractorId, 'tractor')
            && (coupling.trailerIds.size() < 1 || isHeldAfter(coupling.trailerIds[0], 'trailer'))
            && (coupling.trailerIds.size() < 2 || isHeldAfter(coupling.trailerIds[1], 'trailer'));
        }

        function isHeldAfter(vehicleId, type) {
          let vehicle = getVehicleAfter(vehicleId);
          return isUser(vehicle.coupledBy) && vehicle.type == type;
        }

        // The vehicles of a coupling that opens in the same commit stay held.
        function releasesVehicles(coupling) {
          let vehicleIds = listVehicleIds(coupling).removeAll(listHeldVehicleIdsAfter());
          return getOpenCouplingIdAfter() != couplingId
            && (vehicleIds.size() < 1 || getVehicleAfter(vehicleIds[0]).coupledBy == null)
            && (vehicleIds.size() < 2 || getVehicleAfter(vehicleIds[1]).coupledBy == null)
            && (vehicleIds.size() < 3 || getVehicleAfter(vehicleIds[2]).coupledBy == null);
        }
      }

      match /openCouplings/{driverId} {
        allow get: if isOwner(driverId);
        allow create: if isOwner(driverId) && opensCoupling(request.resource.data);
        allow update: if isOwner(driverId) && (changesOnly(['lastRotationId'])
          ? isCreatedNow(getPath('rotationLogs', request.resource.data.lastRotationId))
          : endsCoupling(resource.data) && opensCoupling(request.resource.data));
        allow delete: if isOwner(driverId) && endsCoupling(resource.data);

        function opensCoupling(pointer) {
          return hasFields(pointer, ['couplingId', 'lastRotationId'])
            && pointer.lastRotationId == null
            && isCreatedNow(getPath('couplings', pointer.couplingId))
            && getCouplingAfter(pointer.couplingId).endedAt == null;
        }

        function endsCoupling(pointer) {
          return getCouplingAfter(pointer.couplingId).endedAt != null;
        }
      }

      match /alarms/{alarmId} {
        allow read: if canReadRecord('driverId');
        allow create: if isOwner(request.resource.data.driverId)
          && isValidAlarm(request.resource.data)
          && matchesCoupling(request.resource.data);
        allow update: if isOwner(resource.data.driverId)
          && resource.data.clearedAt == null
          && resource.data.endedAt == null
          && changesOnly(['position', 'reason', 'value', 'ackAt', 'clearedAt', 'endedAt'])
          && isValidAlarm(request.resource.data);

        function isValidAlarm(alarm) {
          return hasFields(alarm, ['couplingId', 'driverId', 'vehicleId', 'position', 'reason',
              'value', 'raisedAt', 'ackAt', 'clearedAt', 'endedAt', 'resolvedBy'])
            && alarm.position.matches('A[1-6]-[LR](-[OI])?')
            && alarm.reason in ['leak', 'low', 'temp', 'high']
            && isFiniteNumber(alarm.value)
            && isTime(alarm.raisedAt)
            && isOptionalTime(alarm.ackAt)
            && isOptionalTime(alarm.clearedAt)
            && isOptionalTime(alarm.endedAt)
            && alarm.resolvedBy == null;
        }

        // The difference is NaN for NaN and for both infinities.
        function isFiniteNumber(value) {
          return value is number && value - value == 0;
        }

        // The coupling may have ended: an alarm outlives a trailer change, and uploads can be late.
        function matchesCoupling(alarm) {
          let coupling = get(getPath('couplings', alarm.couplingId)).data;
          return isUser(coupling.driverId) && alarm.vehicleId in listVehicleIds(coupling);
        }
      }

      match /rotationLogs/{rotationId} {
        allow read: if canReadRecord('by');
        allow create: if isOwner(request.resource.data.by)
          && isValidRotation(request.resource.data)
          && updatesHeldVehicle(request.resource.data)
          && movesSensors(request.resource.data)
          && getAfter(getPath('openCouplings', request.auth.uid)).data.lastRotationId == rotationId;

        function isValidRotation(rotation) {
          return hasFields(rotation, ['vehicleId', 'fromPosition', 'toPosition', 'sensorId',
              'swappedSensorId', 'by', 'at'])
            && rotation.fromPosition != rotation.toPosition
            && rotation.sensorId is string
            && isTime(rotation.at);
        }

        function updatesHeldVehicle(rotation) {
          let vehicle = get(getPath('vehicles', rotation.vehicleId)).data;
          return isUser(vehicle.coupledBy)
            && vehicle.positions.hasAll([rotation.fromPosition, rotation.toPosition])
            && getVehicleAfter(rotation.vehicleId).updatedAt != vehicle.updatedAt;
        }

        function movesSensors(rotation) {
          let vehicleId = rotation.vehicleId;
          return getSensorIdBefore(vehicleId, rotation.fromPosition) == rotation.sensorId
            && getSensorIdBefore(vehicleId, rotation.toPosition) == rotation.swappedSensorId
            && getSensorIdAfter(vehicleId, rotation.fromPosition) == rotation.swappedSensorId
            && getSensorIdAfter(vehicleId, rotation.toPosition) == rotation.sensorId;
        }
      }
    }
  }
}
