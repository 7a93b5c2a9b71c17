# An `age` is the time before now. A `...Day` is a number of days from today.
name: IT Operations
age: 700d
firstTicketNo: 983
owner: Demo Owner
administrators:
  - Network Admin
  - Service Desk
  - Field Technician
  - Systems Admin
  - Print Specialist
  - Security Analyst
  - Site Admin
sites:
  - name: HQ
    code: HQ-1
    city: Cologne
  - name: North office
    code: NO-1
    city: Hamburg
  - name: South office
    code: SO-1
    city: Munich
  - name: Warehouse
    code: WH-1
    city: Duisburg
ticketCategories:
  - Accounts
  - Hardware
  - Network
  - Printing
  - Security
  - Software
assetTypes:
  - Laptop
  - Monitor
  - Network
  - Phone
  - Power
  - Printer
  - Scanner
  - Server
contracts:
  - title: Lease-7
    vendor: Acme
    contractNo: C-2207
    startDay: -709
    endDay: 21
    monthlyCost: '39.00'
  - title: Laptop lease
    vendor: Acme Finance
    contractNo: C-2311
    startDay: -420
    endDay: 675
    monthlyCost: '612.00'
  - title: Network support
    vendor: Example Networks
    contractNo: NS-8840
    startDay: -300
    endDay: 430
    monthlyCost: '185.00'
  - title: Mobile plan
    vendor: Example Mobile
    contractNo: MP-51207
    startDay: -520
    monthlyCost: '274.50'
  - title: Server warranty
    vendor: Acme
    contractNo: W-77310
    startDay: -610
    endDay: 1215
  - title: Scanner maintenance
    vendor: Example Logistics
    contractNo: SM-0192
    startDay: -200
    endDay: 165
    monthlyCost: '96.00'
  - title: Power service
    vendor: Example Power
    contractNo: PS-4471
    startDay: -680
    endDay: 50
    monthlyCost: '58.00'
  - title: Office print lease
    vendor: Acme
    contractNo: C-2388
    startDay: -150
    endDay: 945
    monthlyCost: '117.00'
  - title: Desktop lease
    vendor: Acme Finance
    contractNo: C-1904
    startDay: -1190
    endDay: -95
    monthlyCost: '340.00'
templates:
  - name: Printer jam
    title: Printer jam
    description: |-
      Which printer and tray?
      Does it jam on every job?
    category: Printing
    priority: normal
  - name: New starter
    title: Set up a new starter
    description: |-
      Start date:
      Team:
      Laptop, phone and accounts needed:
    category: Accounts
    priority: low
  - name: Lost device
    title: Lost or stolen device
    description: |-
      Where and when was it last seen?
      Lock the device and revoke its sessions first.
    category: Security
    priority: critical
queries:
  - name: Warehouse network
    owner: Demo Owner
    statuses:
      - open
      - in_progress
    site: Warehouse
    category: Network
  - name: Printer trouble
    owner: Demo Owner
    text: printer
  - name: Monthly review
    owner: Demo Owner
    statuses:
      - closed
    fromDay: -39
    toDay: -9
  - name: Urgent and unassigned
    owner: Network Admin
    statuses:
      - open
    priorities:
      - high
      - critical
    unassigned: true
