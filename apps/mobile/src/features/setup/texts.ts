export const setupTexts = {
  title: 'Add meter',
  rerunTitle: 'Wi-Fi setup',
  continues: 'Setup then continues by itself.',
  access: {
    title: 'Set up over Bluetooth',
    message: 'The app needs Bluetooth to find your meter and connect it to Wi-Fi.',
    near: {
      title: 'Stand near the meter',
      message: 'It must have power and be within a few metres.',
    },
    wifi: {
      title: 'Have the Wi-Fi password ready',
      message: 'The meter joins the site’s network to send its readings.',
    },
    private: {
      title: 'The password stays private',
      message: 'It goes to the meter, encrypted, and never to our servers.',
    },
    next: 'Your phone may ask for permission next.',
    allow: 'Continue',
  },
  openSettings: 'Open Settings',
  obstacle: {
    denied: {
      title: 'Allow Bluetooth',
      message:
        'A new meter is not on Wi-Fi yet, so Bluetooth is the only way to reach it. Allow Bluetooth for this app in Settings.',
    },
    deniedOnAndroid:
      'A new meter is not on Wi-Fi yet, so Bluetooth is the only way to reach it. In Settings, open Permissions and allow Nearby devices, or Location on Android 11 and older.',
    off: {
      title: 'Turn on Bluetooth',
      message: 'Bluetooth is off. Turn it on so that the app can reach your meter.',
    },
    unsupported: {
      title: 'Bluetooth is not available',
      message:
        'This device cannot use Bluetooth Low Energy. Sign in on a phone that can and add the meter there; it will then appear here too.',
    },
    location_off: {
      title: 'Turn on location',
      message:
        'Android finds Bluetooth devices only while location is on. The app does not read your location.',
    },
    out_of_reach: {
      title: 'Reconnecting to the meter',
      message:
        'Move closer to it. If that does not help, press its button: setup mode lasts 10 minutes.',
    },
    no_network: {
      title: 'Waiting for the internet',
      message:
        'This step needs your phone online. If there is no signal here, join the site’s Wi-Fi on your phone.',
    },
    server_down: {
      title: 'The server has a problem',
      message: 'Your phone and the meter are not the cause. Wait until it is back.',
    },
  },
  signal: {
    weak: 'Weak signal',
    fair: 'Fair signal',
    good: 'Good signal',
    strong: 'Strong signal',
  },
  meters: {
    title: 'Choose your meter',
    message: 'Pick the serial that is printed on the meter’s label.',
    waiting: {
      title: 'Press the meter’s button',
      newWifi: '{{serial}} will appear here. It keeps its present network until a new one works.',
      resume: 'The setup of {{serial}} was not finished. It will appear here.',
    },
    searching: 'Looking for meters nearby…',
    ready: 'In setup mode',
    yours: 'Already yours: {{name}}',
    help: {
      title: 'Meter not listed?',
      power: 'Check that it has power.',
      button: 'Press its button. Setup mode lasts 10 minutes.',
      near: 'Stand within a few metres, with the cabinet door open.',
      busy: 'Close this app on other phones. A meter talks to one at a time.',
    },
  },
  kinds: {
    single_phase: 'Single-phase meter',
    three_phase: 'Three-phase meter',
    solar_6ch: 'Three-phase meter with solar',
  },
  connecting: {
    title: 'Connecting',
    message: 'Keep your phone near the meter.',
    verify: 'Check that the meter is genuine',
    claim: 'Link it to your account',
  },
  refused: {
    choose: 'Choose another meter',
    unsupported_version: {
      title: 'This meter needs a newer app',
      message:
        'Its firmware is newer than this version of the app. Update the app, then add the meter.',
    },
    unsupported_channels: {
      title: 'This meter is not supported',
      message:
        'The app works with meters of 1, 3 or 6 channels, and this one reports another number. Update the app, or contact your supplier.',
    },
    not_genuine: {
      title: 'This meter could not be verified',
      message:
        'The device could not prove that it is a genuine meter, so it was given no password. If its serial is listed twice, try the other; if not, contact your supplier.',
    },
    wrong_serial: {
      title: 'This is a different meter',
      message:
        'The device showed one serial and proved another, so it was given no password. Check the label and choose again.',
    },
    not_registered: {
      title: 'This meter is not registered',
      message: 'The server does not recognise it. Give your supplier the serial, then try again.',
    },
    reserved: {
      title: 'Someone else is setting it up',
      message:
        'Another account began adding this meter and has not finished. If they cancel, or leave it for 15 minutes, you can add it.',
    },
    unexpected: {
      title: 'Setup stopped',
      message:
        'The meter or the server gave an answer that the app did not expect. Try again; if it happens again, update the app.',
    },
  },
  owned: {
    title: 'Already in use',
    message: 'This meter belongs to another account; ask for a transfer code',
    how: 'Its owner makes the code in the meter’s settings. A code works once, within 24 hours.',
  },
  networks: {
    title: 'Choose a Wi-Fi network',
    message: 'These are the networks that the meter can hear.',
    scanning: 'The meter is looking for networks…',
    rescan: 'Rescan',
    more_one: 'Show {{count}} more network',
    more_other: 'Show {{count}} more networks',
    other: 'Other network',
    otherHint: 'Type the name of a hidden network',
    keep: 'Keep its present network',
    keepHint: 'The meter is online already',
    open: 'Open, no password',
    locked: 'Needs a password',
    enterprise: 'Needs a user name, which meters cannot use',
    none: {
      title: 'No networks found',
      message: 'Check that the router is on and within the meter’s reach, then rescan.',
    },
    band: 'The meter uses 2.4\u00a0GHz Wi-Fi only, and cannot see 5\u00a0GHz networks.',
  },
  password: {
    locked: {
      title: 'Enter the password',
      message: 'It is often printed on the router. Capitals and spaces count.',
    },
    open: {
      title: 'No password needed',
      message: 'This network is open. The meter cannot use one that shows a sign-in page.',
    },
    other: { title: 'Other network', message: 'Type its name exactly. Capitals and spaces count.' },
    againTitle: 'Try again',
    name: 'Network name',
    label: 'Wi-Fi password',
    optional: 'Leave it empty for an open network.',
    privacy: 'Sent only to this meter, encrypted. Never stored on your phone or our servers.',
    connect: 'Connect',
    wrong: 'Wrong password',
    turnedAway:
      'The network turned the meter away. Check whether the router admits only known devices.',
    notFound: 'The meter could not find “{{name}}”',
    notFoundHint: 'Check the name, and that the router is within the meter’s reach.',
    name_empty: 'Enter the network’s name.',
    name_too_long:
      'This name is over 32 bytes, the most that Wi-Fi allows. Accented letters and emoji take more than one.',
    password_too_short: 'A Wi-Fi password has at least 8 characters.',
    password_too_long: 'A Wi-Fi password has at most 63 characters.',
    password_unprintable: 'This holds a line break or another hidden character. Type it again.',
  },
  joining: {
    title: 'Connecting to Wi-Fi',
    message: 'This usually takes a few seconds.',
    secondsLeft_one: 'second left',
    secondsLeft_other: 'seconds left',
    sent: { pending: 'Sending to the meter', done: 'Sent to the meter' },
    wifi: { pending: 'Joining “{{name}}”', done: 'Joined “{{name}}”' },
    server: { pending: 'Reaching the server', done: 'Reached the server' },
    reading: { pending: 'First reading', done: 'First reading' },
  },
  stage: {
    done: '{{label}}: done',
    active: '{{label}}: in progress',
    waiting: '{{label}}: waiting',
  },
  timedOut: {
    title: 'Meter did not come online',
    silence:
      'It did not report back within 60 seconds. Check that it has power and that the router is within its reach.',
    no_ip:
      'The router accepted the password but gave the meter no address. Check that the router’s DHCP is on and has addresses left.',
    no_server:
      'It joined the network but could not reach the server. Check that the network has internet access, with no sign-in page or firewall in the way.',
    server_down:
      'The server has a problem, so the app cannot tell whether the meter arrived. Your phone and the Wi-Fi are not the cause.',
    phone_offline:
      'Your phone is offline, so the app cannot tell whether the meter arrived. Join the site’s Wi-Fi on your phone.',
    stillTrying:
      'The meter keeps trying for five minutes. If it gets through, setup continues by itself.',
    fallsBack: 'If not, it returns to its old network.',
  },
  leaveJoining: {
    title: 'The meter goes on',
    message:
      'It has the Wi-Fi details already, and keeps trying for five minutes. The app will tell you what became of it.',
    confirm: 'Leave setup',
    keep: 'Keep waiting',
  },
  left: {
    added: {
      trying: '{{name}} is still trying to join the Wi-Fi.',
      joined: '{{name}} came online after you left, and is in your account.',
      failed: '{{name}} did not come online, so its setup was not finished.',
    },
    newWifi: {
      trying: '{{name}} is still trying its new network.',
      joined: '{{name}} is on its new network.',
      failed: '{{name}} did not reach the server on the new network, and keeps its old one.',
    },
    finish: 'Finish its setup',
    again: 'Try again',
  },
  details: {
    live: { title: 'Your meter is online', message: 'Check the reading, then give it a name.' },
    silent: {
      title: 'Your meter is added',
      message: 'No reading has arrived yet. You can give it a name meanwhile.',
    },
    offline: {
      title: 'The readings have stopped',
      message:
        'The meter was online a moment ago. Check its power, its Wi-Fi signal and your phone’s connection, or go back and choose another network.',
    },
    name: 'Meter name',
    nameInvalid: 'Enter a name of up to {{max}} characters.',
    zoneMissing: 'Choose the meter’s time zone. This phone does not say which it is in.',
    zoneHint: 'Days and months are counted in this zone.',
    tariff: 'Tariff',
    tariffHint: 'Optional: you can set it later.',
    tariffKept: 'These prices came with the meter. Check that they are yours.',
    skipTariff: 'Skip the tariff and finish',
    unchecked:
      'The wiring is not checked yet. If you finish now, the meter will say so until it is.',
    check: 'Check the installation',
    finish: 'Finish',
    rerunTitle: 'The meter is on its new network',
    rerunMessage: 'Its history and settings are unchanged.',
  },
} as const;
