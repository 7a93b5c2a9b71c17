# Closed more than 30 days ago, so the app pages them from the server.
tickets:
  - title: Nightly backup fails with a full disk
    description: The job stops at 82% with "no space left".
    priority: high
    site: HQ
    category: Software
    asset: SV-0002
    author: Service Desk
    assignee: Systems Admin
    age: 96d
    steps:
      - age: 95d20h
        actor: Systems Admin
        resolution: Pruned snapshots older than 90 days and added an alert at 80%.
  - title: Set up a new starter in Finance
    description: Starts on Monday. Needs a laptop and the accounting role.
    priority: low
    site: HQ
    category: Accounts
    asset: LT-0402
    author: Service Desk
    assignee: Service Desk
    age: 92d3h
    steps:
      - age: 89d
        actor: Service Desk
        resolution: Laptop handed over and accounts tested.
  - title: No Wi-Fi at the loading bay
    description: Scanners lose the signal beyond gate 3.
    priority: high
    site: Warehouse
    category: Network
    asset: NW-0052
    author: Site Admin
    assignee: Network Admin
    age: 88d1h
    steps:
      - age: 86d
        actor: Network Admin
        cost:
          description: Outdoor antenna
          quantity: '2'
          unitPrice: '44.90'
      - age: 85d22h
        actor: Network Admin
        resolution: Fitted outdoor antennas and moved to channel 44.
  - title: Streaks on every page
    description: A grey line runs down the left margin.
    priority: normal
    site: North office
    category: Printing
    asset: PR-0012
    author: Service Desk
    assignee: Print Specialist
    age: 83d2h
    steps:
      - age: 82d
        actor: Print Specialist
        cost:
          description: Drum unit
          quantity: '1'
          unitPrice: '118.00'
      - age: 81d23h
        actor: Print Specialist
        resolution: Replaced the drum unit.
  - title: Sales phone lost on a train
    description: Last seen on the evening train to Cologne.
    priority: critical
    site: HQ
    category: Security
    asset: PH-0212
    author: Service Desk
    assignee: Security Analyst
    age: 79d
    steps:
      - age: 78d23h
        actor: Security Analyst
        comment: Locked the phone and revoked its sessions.
      - age: 77d
        actor: Security Analyst
        resolution: Wiped remotely and replaced by Sales phone 15.
  - title: Training room display shows no signal
    description: Only over the table's HDMI cable.
    priority: normal
    site: South office
    category: Hardware
    asset: MO-0140
    author: Site Admin
    assignee: Field Technician
    age: 74d4h
    steps:
      - age: 73d
        actor: Field Technician
        cost:
          description: HDMI cable 10 m
          quantity: '1'
          unitPrice: '32.90'
      - age: 72d23h
        actor: Field Technician
        resolution: Replaced the cable in the floor box.
  - title: Shared mailbox missing for Purchasing
    description: It disappeared after the team was renamed.
    priority: normal
    site: HQ
    category: Accounts
    author: Service Desk
    assignee: Service Desk
    age: 70d1h
    steps:
      - age: 69d22h
        actor: Service Desk
        resolution: Granted the renamed group access again.
  - title: Renew the intranet certificate
    description: It expires in two weeks.
    priority: normal
    site: HQ
    category: Security
    asset: SV-0001
    author: Systems Admin
    assignee: Systems Admin
    age: 66d2h
    steps:
      - age: 60d
        actor: Systems Admin
        resolution: Renewed, and switched to automatic renewal.
  - title: Label printer skips labels
    description: Every third label comes out blank.
    priority: high
    site: Warehouse
    category: Printing
    asset: PR-0011
    author: Site Admin
    assignee: Print Specialist
    age: 61d
    steps:
      - age: 60d21h
        actor: Print Specialist
        resolution: Cleaned and calibrated the gap sensor.
  - title: Dock does not charge the laptop
    description: Displays work, but the battery drains.
    priority: low
    site: HQ
    category: Hardware
    asset: LT-0401
    author: Service Desk
    assignee: Field Technician
    age: 57d3h
    steps:
      - age: 55d
        actor: Field Technician
        cost:
          description: Power supply 130 W
          quantity: '1'
          unitPrice: '59.00'
      - age: 54d23h
        actor: Field Technician
        resolution: Swapped the dock's power supply.
  - title: Phishing mail about parcel fees
    description: Eleven people received it. Nobody reports a click.
    priority: high
    site: HQ
    category: Security
    author: Service Desk
    assignee: Security Analyst
    age: 53d1h
    steps:
      - age: 52d22h
        actor: Security Analyst
        resolution: Removed the mail from all mailboxes and blocked the sender.
  - title: South office internet is slow after lunch
    description: Video calls freeze between 13:00 and 14:00.
    priority: normal
    site: South office
    category: Network
    asset: NW-0045
    author: Site Admin
    assignee: Network Admin
    age: 49d2h
    steps:
      - age: 47d
        actor: Network Admin
        comment: The training laptops download their updates at 13:00.
      - age: 46d
        actor: Network Admin
        resolution: Moved the update window to the night.
  - title: Account locked after a password change
    description: An old tablet keeps trying the previous password.
    priority: normal
    site: North office
    category: Accounts
    author: Service Desk
    assignee: Service Desk
    age: 45d
    steps:
      - age: 44d23h
        actor: Service Desk
        resolution: Updated the password on the tablet.
  - title: Wipe the old reception laptop
    description: The lease has ended and it goes back.
    priority: low
    site: South office
    category: Hardware
    asset: LT-0288
    author: Demo Owner
    assignee: Field Technician
    age: 42d4h
    steps:
      - age: 38d
        actor: Field Technician
        resolution: Wiped the disk and filed the certificate.
  - title: Accounting export times out
    description: The month-end export stops after ten minutes.
    priority: high
    site: HQ
    category: Software
    author: Service Desk
    assignee: Systems Admin
    age: 38d2h
    steps:
      - age: 37d
        actor: Systems Admin
        cost:
          description: Vendor support, hours
          quantity: '1.5'
          unitPrice: '120.00'
      - age: 36d22h
        actor: Systems Admin
        resolution: The vendor rebuilt an index. The export takes 40 seconds.
  - title: Plotter cuts drawings short
    description: The last 5 cm are missing on A0.
    priority: normal
    site: HQ
    category: Printing
    asset: PR-0009
    author: Service Desk
    assignee: Print Specialist
    age: 35d1h
    steps:
      - age: 33d
        actor: Print Specialist
        resolution: Corrected the roll length in the driver.
