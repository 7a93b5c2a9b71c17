tickets:
  - title: Keyboard types double letters
    description: Mostly E and N.
    priority: normal
    site: South office
    category: Hardware
    asset: LT-0430
    author: Service Desk
    assignee: Field Technician
    age: 29d2h
    steps:
      - age: 27d
        actor: Field Technician
        cost:
          description: Keyboard
          quantity: '1'
          unitPrice: '64.50'
      - age: 26d23h
        actor: Field Technician
        resolution: Replaced the keyboard.
  - title: Storage server reports a failed disk
    description: Bay 6. The array is degraded but online.
    priority: critical
    site: HQ
    category: Hardware
    asset: SV-0003
    author: Systems Admin
    assignee: Systems Admin
    age: 27d1h
    steps:
      - age: 26d22h
        actor: Systems Admin
        comment: The vendor sends a disk under warranty today.
      - age: 26d
        actor: Systems Admin
        resolution: Replaced the disk. The rebuild finished without errors.
  - title: Reset two-step sign-in for a new phone
    description: The old phone was traded in.
    priority: normal
    site: HQ
    category: Accounts
    author: Service Desk
    assignee: Service Desk
    age: 25d3h
    steps:
      - age: 25d2h
        actor: Service Desk
        resolution: Confirmed by a call back and enrolled the new phone.
  - title: Replace the toner in the South office printer
    description: Black is at 2%.
    priority: low
    site: South office
    category: Printing
    asset: PR-0013
    author: Site Admin
    assignee: Print Specialist
    age: 24d
    steps:
      - age: 22d
        actor: Print Specialist
        cost:
          description: Black toner
          quantity: '2'
          unitPrice: '74.90'
      - age: 21d23h
        actor: Print Specialist
        resolution: Replaced, with one spare in the cabinet.
  - title: Scanners cannot reach the stock system
    description: All of them, since the power cut.
    priority: critical
    site: Warehouse
    category: Network
    asset: NW-0042
    author: Site Admin
    assignee: Network Admin
    age: 22d2h
    steps:
      - age: 22d1h
        actor: Network Admin
        resolution: Restored the scanner VLAN and saved the configuration.
  - title: Calendar invitations arrive an hour late
    description: Only for the North office.
    priority: normal
    site: North office
    category: Software
    author: Service Desk
    assignee: Systems Admin
    age: 21d1h
    steps:
      - age: 20d
        actor: Systems Admin
        resolution: Corrected the time zone of the room mailboxes.
  - title: Remove the accounts of a leaver
    description: The last day is Friday.
    priority: normal
    site: HQ
    category: Accounts
    author: Service Desk
    assignee: Service Desk
    age: 19d4h
    steps:
      - age: 16d
        actor: Service Desk
        resolution: Disabled the accounts and forwarded the mailbox.
  - title: Hot desk monitor flickers
    description: It gets worse when the desk moves.
    priority: low
    site: North office
    category: Hardware
    asset: MO-0131
    author: Site Admin
    assignee: Field Technician
    age: 18d
    steps:
      - age: 17d
        actor: Field Technician
        resolution: Replaced a pinched cable.
  - title: Patch the browser on all laptops
    description: The vendor fixed a flaw that is being exploited.
    priority: high
    site: HQ
    category: Security
    author: Security Analyst
    assignee: Security Analyst
    age: 16d2h
    steps:
      - age: 14d
        actor: Security Analyst
        resolution: All laptops report the new version.
  - title: Scan to mail fails on the floor 1 printer
    description: The panel shows "authentication failed".
    priority: normal
    site: HQ
    category: Printing
    asset: PR-0005
    author: Service Desk
    assignee: Print Specialist
    age: 15d1h
    steps:
      - age: 14d21h
        actor: Print Specialist
        resolution: Entered the new relay password.
  - title: Guest Wi-Fi shows no sign-in page
    description: Visitors connect but cannot browse.
    priority: normal
    site: HQ
    category: Network
    author: Service Desk
    assignee: Network Admin
    age: 13d3h
    steps:
      - age: 13d
        actor: Network Admin
        resolution: Renewed the portal's certificate.
  - title: Install the drawing suite for a trainee
    description: A licence is free in the pool.
    priority: low
    site: HQ
    category: Software
    asset: LT-0410
    author: Service Desk
    assignee: Service Desk
    age: 12d
    steps:
      - age: 11d
        actor: Service Desk
        resolution: Installed and activated.
