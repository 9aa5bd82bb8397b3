export const positioning = {
  source: { device: 'device', receiver: 'receiver, {{quality}}' },
  quality: {
    none: 'no fix',
    autonomous: 'autonomous',
    dgps: 'DGPS',
    rtkFloat: 'RTK float',
    rtkFixed: 'RTK fixed',
  },
  estimatedAccuracy: '{{accuracy}} (estimated)',
  headingAccuracy: 'heading ~{{degrees}}°',
  noHeading: 'no heading',
  headingUnknown: 'heading unsure',
  shift: 'E {{east}} · N {{north}} · Up {{up}}',
  summary: {
    waiting: 'Waiting for position',
    demo: 'Demo position',
  },
  alerts: {
    lost: 'Receiver lost – switched to device location',
    noFix: 'Receiver has no fix – switched to device location',
    degraded: 'RTK fixed lost – the receiver is now on {{quality}}',
  },
  calibration: {
    title: 'Calibrate the compass',
    message: 'Move the phone in a figure of eight, away from vehicles.',
  },
  nudge: {
    title: 'Nudge',
    align: 'Align to an asset',
    facing: 'Facing {{direction}}',
    height: 'Height',
    rotate: 'Rotate',
    longPressHint: 'Hold:\n{{length}}',
    reset: 'Reset',
    saved: 'Offset saved',
    cleared: 'Offset cleared',
    needsPosition: 'An offset can only be saved with a position. Wait for a fix.',
    atLimit: 'The offset is at its limit of {{limit}}',
    keyCaptions: {
      north: 'N',
      east: 'E',
      south: 'S',
      west: 'W',
      up: 'Up',
      down: 'Down',
      left: 'Turn',
      right: 'Turn',
    },
    keys: {
      north: 'Move north',
      east: 'Move east',
      south: 'Move south',
      west: 'Move west',
      up: 'Move up',
      down: 'Move down',
      left: 'Rotate left',
      right: 'Rotate right',
    },
  },
  offset: {
    active: 'Offset on',
    apply: 'Apply',
    discard: 'Discard offset',
    suspended: {
      distance: 'Offset paused: saved over {{distance}} away',
      age: 'Offset paused: it is over {{hours}} hours old',
      source: 'Offset paused: position source changed',
    },
  },
  align: {
    choose: 'Choose an asset that you can see, such as a manhole or a valve.',
    nearest: 'Nearest',
    distant: 'Far enough to aim at',
    noTargets: 'No mapped points are nearby. Switch on a layer of manholes, valves or hydrants.',
    targetDetail: '{{layer}} · {{distance}} {{direction}}',
    change: 'Change',
    changeLabel: 'Change asset',
    instructions:
      'Stand on it to set the shift. Then aim the crosshair at it from {{distance}} or more to set the rotation.',
    stand: 'I’m standing on it',
    aim: 'Crosshair is on it',
    shiftSet: 'Shift set. Save it, or aim at an asset to set the rotation.',
    rotationSet: 'Rotation set. Save to keep it.',
    refusal: {
      noPose: 'There is no position yet. Wait for a fix.',
      tooSteep: 'Raise the phone and put the crosshair on the asset.',
      tooFar:
        'It is mapped {{distance}} from here, and a shift is limited to {{limit}}. Check that it is the right asset.',
      tooClose:
        'Too close to set the rotation at {{accuracy}} accuracy. Aim from at least {{distance}} away.',
    },
  },
  connectionFailure: {
    unreachable:
      'Cannot connect to {{name}}. Check that it is on, nearby and not in use by another app.',
    noSerialService: '{{name}} does not send positions over Bluetooth Low Energy.',
  },
  receivers: {
    source: 'Position source',
    sourceOptions: { receiver: 'Receiver', device: 'Device' },
    sourceHints: {
      receiver: 'Falls back to this device without a receiver fix.',
      device: 'Uses this device even with a receiver connected.',
    },
    saved: 'Saved',
    nearby: 'Nearby',
    scanning: 'Scanning…',
    scanAgain: 'Scan again',
    connect: 'Connect',
    connectLabel: 'Connect {{name}}',
    disconnect: 'Disconnect',
    forget: 'Forget',
    forgetLabel: 'Forget {{name}}',
    forgetTitle: 'Forget {{name}}?',
    forgetMessage:
      'Its antenna height and datum offset are deleted, and it no longer connects by itself.',
    lastConnected: 'Last connected {{age}}',
    antenna: 'Antenna {{height}}',
    accuracy: 'Accuracy',
    estimated: 'estimated',
    satellites: 'Satellites',
    hdop: 'HDOP',
    signal: '{{strength}} · {{rssi}} dBm',
    strength: { strong: 'Strong', good: 'Good', fair: 'Fair', weak: 'Weak' },
    unknownSignal: 'Signal unknown',
    states: {
      connecting: 'Connecting',
      reconnecting: 'Reconnecting',
      noBluetooth: 'No Bluetooth',
      connected: 'Connected',
      silent: 'No data',
      noFix: 'No fix',
    },
    stateHints: {
      connecting: 'Keep the receiver switched on and close by.',
      reconnecting: 'It connects by itself as soon as it is switched on and in range.',
      noBluetooth:
        'Switch Bluetooth on and allow Undersight to use it. It then connects by itself.',
      connected: 'Waiting for its first position.',
      silent:
        'Connected, but no positions are arriving. Switch on NMEA output (GGA and GST) over Bluetooth in its maker’s app.',
      noFix: 'Connected, but the receiver has no fix. Give the antenna a clear view of the sky.',
    },
    bluetooth: {
      off: {
        title: 'Bluetooth is off',
        message: 'Switch Bluetooth on to find and connect to your receiver.',
      },
      unsupported: {
        title: 'No Bluetooth',
        message: 'This device has no Bluetooth Low Energy, so it uses its own location.',
      },
    },
    scanResults: {
      nothing: {
        title: 'No receivers found',
        message: 'Switch the receiver on and keep it close by.',
      },
      nothingElse: {
        title: 'No other receivers found',
        message: 'To add one, switch it on and scan again.',
      },
      failed: {
        title: 'The scan failed',
        message: 'Check that Bluetooth and location are switched on.',
      },
    },
    unlistedTitle: 'Receiver not listed?',
    unlistedMessage:
      'Bluetooth Classic and MFi receivers do not appear here. Connect them in their maker’s app, which passes their position on as the device location.',
  },
  device: {
    title: 'This device',
    uncertainty: '95% of the time',
    states: {
      inUse: 'In use until a receiver has a fix.',
      waiting: 'Waiting for position. Move to open sky if this lasts.',
      notAllowed: 'Location is not allowed. Open a map in AR to allow it.',
    },
  },
  setupGuide: {
    title: 'Set up a receiver',
    prepare: {
      title: '1. Start it in its maker’s app',
      message: 'Switch on corrections and NMEA output (GGA and GST).',
    },
    connect: {
      title: '2. Connect it under Nearby',
      message: 'From then on it connects by itself.',
    },
    antenna: {
      title: '3. Enter the antenna height',
      message: 'Measure from the ground to the antenna.',
    },
    datum: {
      title: '4. Set the datum offset',
      message: 'Measure it once, on a control point, to match your maps.',
    },
  },
  qualityGuide: {
    title: 'Fix quality',
    detail: 'Typical accuracy',
    rtkFixed: { title: 'RTK fixed', message: 'Good for as-built checks.' },
    rtkFloat: { title: 'RTK float', message: 'Not settled yet. Wait under open sky.' },
    dgps: { title: 'DGPS', message: 'Good for finding a manhole or a valve.' },
    autonomous: { title: 'Autonomous', message: 'No corrections. Check the maker’s app.' },
    note: 'A precise position does not make the records right. Always get a locate before digging.',
  },
  setup: {
    antennaHeight: 'Antenna height',
    antennaHint: 'From the ground to the antenna. Enter 0 if the receiver already subtracts it.',
  },
  datum: {
    title: 'Datum offset',
    notSet: 'Not checked – the receiver and the map can be 1–2\u00A0m apart',
    confirmedZero: 'None – corrections and map share a datum',
    method: 'How to set the offset',
    methods: { type: 'Type it', measure: 'Measure it' },
    typeHint:
      'Added to every position from this receiver, to move it into the map’s datum. Save zeros to confirm that the datums match.',
    axes: { eastM: 'East', northM: 'North', upM: 'Up' },
    saved: 'Datum offset saved',
    measureHint:
      'Enter a control point’s coordinates in the map’s datum, and hold the pole upright on it.',
    controlPoint: 'Control point',
    fields: { lat: 'Latitude', lon: 'Longitude', elevation: 'Elevation in {{unit}}' },
    placeholders: {
      lat: 'Such as 49.8880012',
      lon: 'Such as 119°29′45.612″W',
      elevation: 'Optional',
    },
    invalidElevation: 'Enter a height such as 344.25, or leave it empty.',
    coordinateErrors: {
      notACoordinate: 'Enter decimal degrees, or degrees, minutes and seconds.',
      outOfRange: 'Latitude runs to 90°, longitude to 180°, minutes and seconds to 60.',
      imprecise: 'A control point needs 7 decimals of a degree, or 3 of a second.',
    },
    measure: 'Measure',
    measuring: 'Measuring – keep the pole still',
    measured: 'Measured {{offset}}',
    measureAgain: 'Measure again',
    failures: {
      notFixed: 'Measuring needs the receiver as the position source, with RTK fixed.',
      noAltitude: 'The receiver’s altitude is not accurate enough. Leave the elevation empty.',
      wrongElevation:
        'The elevation is too far from the receiver’s. Check the figure and its unit.',
      moved: 'The antenna moved while measuring. Keep the pole still and try again.',
      tooFar:
        'The control point is {{distance}} from the receiver, too far for a datum difference. Check its coordinates.',
    },
  },
} as const;
