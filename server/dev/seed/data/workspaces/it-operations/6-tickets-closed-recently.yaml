tickets:
  - title: Scanner cradle does not charge
    description: The second slot stays dark.
    priority: normal
    site: Warehouse
    category: Hardware
    asset: SC-0301
    author: Site Admin
    assignee: Field Technician
    age: 10d2h
    steps:
      - age: 9d
        actor: Field Technician
        cost:
          description: Charging cradle
          quantity: '1'
          unitPrice: '139.00'
      - age: 8d23h
        actor: Field Technician
        resolution: Replaced the cradle.
  - title: Restore a deleted budget folder
    description: It was deleted on Tuesday afternoon.
    priority: high
    site: HQ
    category: Software
    asset: SV-0003
    author: Service Desk
    assignee: Systems Admin
    age: 9d1h
    steps:
      - age: 9d
        actor: Systems Admin
        resolution: Restored from the noon snapshot.
  - title: Add the auditors to the finance share
    description: Read-only, until the end of next month.
    priority: normal
    site: HQ
    category: Accounts
    author: Service Desk
    assignee: Service Desk
    age: 8d3h
    steps:
      - age: 8d
        actor: Service Desk
        resolution: Added with an expiry date.
  - title: Meeting room camera is not detected
    description: Calls start with the laptop's own camera.
    priority: normal
    site: HQ
    category: Hardware
    asset: MO-0120
    author: Service Desk
    assignee: Field Technician
    age: 7d
    steps:
      - age: 6d20h
        actor: Field Technician
        resolution: Updated the firmware of the USB extender.
  - title: Network socket dead at desk 14
    description: No link light.
    priority: low
    site: North office
    category: Network
    author: Site Admin
    assignee: Network Admin
    age: 6d2h
    steps:
      - age: 5d
        actor: Network Admin
        resolution: Patched the socket to a free port.
  - title: Printer asks for letter paper
    description: Every job from one laptop waits at the panel.
    priority: low
    site: South office
    category: Printing
    asset: PR-0013
    author: Service Desk
    assignee: Print Specialist
    age: 5d1h
    steps:
      - age: 4d22h
        actor: Print Specialist
        resolution: Set the driver's default to A4.
  - title: Sign-in attempts from an unknown country
    description: Forty failures on one account overnight.
    priority: high
    site: HQ
    category: Security
    author: Security Analyst
    assignee: Security Analyst
    age: 4d2h
    steps:
      - age: 4d
        actor: Security Analyst
        resolution: None succeeded. Reset the password as a precaution.
  - title: Mail signature shows the old address
    description: For everyone in the South office.
    priority: low
    site: South office
    category: Software
    author: Service Desk
    assignee: Service Desk
    age: 3d1h
    steps:
      - age: 2d22h
        actor: Service Desk
        resolution: Updated the signature template.
  - title: Headset crackles in calls
    description: On the left side only.
    priority: low
    site: HQ
    category: Hardware
    author: Service Desk
    assignee: Field Technician
    age: 1d5h
    steps:
      - age: 1d1h
        actor: Field Technician
        cost:
          description: Headset
          quantity: '1'
          unitPrice: '79.00'
      - age: 1d
        actor: Field Technician
        resolution: Replaced the headset.
  - title: Password reset for the night shift lead
    description: Locked out after the holidays.
    priority: normal
    site: Warehouse
    category: Accounts
    author: Service Desk
    assignee: Service Desk
    age: 4h
    steps:
      - age: 3h45m
        actor: Service Desk
        resolution: Reset after a call back.
  - title: Reception display is frozen
    description: It still shows yesterday's visitors.
    priority: normal
    site: HQ
    category: Hardware
    asset: MO-0113
    author: Service Desk
    assignee: Field Technician
    age: 3h
    steps:
      - age: 2h20m
        actor: Field Technician
        resolution: Restarted the player and scheduled a nightly restart.
  - title: Unlock the training account
    description: A course starts at ten.
    priority: normal
    site: South office
    category: Accounts
    author: Service Desk
    assignee: Service Desk
    age: 85m
    steps:
      - age: 80m
        actor: Service Desk
        resolution: Unlocked the account.
