tickets:
  - title: Label the patch panels on floor 2
    description: Half of the sockets have no number.
    priority: low
    site: HQ
    category: Network
    asset: NW-0041
    author: Demo Owner
    age: 20d
  - title: Decide on the printer lease before it ends
    description: Lease-7 can be extended by a year or returned.
    priority: normal
    site: HQ
    category: Printing
    author: Demo Owner
    age: 14d2h
    steps:
      - age: 6d
        actor: Print Specialist
        comment: Acme offers the LaserPro 600 at the same monthly rate.
  - title: Second monitor for the payroll desk
    description: Approved by the team lead.
    priority: low
    site: HQ
    category: Hardware
    author: Service Desk
    age: 11d1h
  - title: Training laptops need the new course image
    description: Twelve people attend the next course.
    priority: normal
    site: South office
    category: Software
    asset: LT-0431
    author: Site Admin
    age: 8d
  - title: Review administrator accounts
    description: The quarterly check of who still needs elevated rights.
    priority: normal
    site: HQ
    category: Security
    asset: SV-0001
    author: Security Analyst
    age: 6d
  - title: Weak Wi-Fi in the cold store
    description: Scanners need two or three tries per pallet.
    priority: normal
    site: Warehouse
    category: Network
    author: Site Admin
    age: 5d
  - title: Set up a new starter in Sales
    description: Starts on the first of next month. Needs a laptop and a phone.
    priority: low
    site: North office
    category: Accounts
    author: Service Desk
    age: 3d4h
  - title: Label printer fades on the right edge
    description: Carriers cannot scan some of the barcodes.
    priority: high
    site: Warehouse
    category: Printing
    asset: PR-0011
    author: Site Admin
    age: 2d6h
  - title: Spreadsheet add-in crashes on start
    description: Since the last update, on both finance laptops.
    priority: normal
    site: HQ
    category: Software
    asset: LT-0401
    author: Service Desk
    age: 2d
  - title: On-call phone does not ring at night
    description: Alerts arrive silently.
    priority: high
    site: North office
    category: Hardware
    asset: PH-0220
    author: Service Desk
    age: 1d3h
  - title: Access point blinks orange
    description: Aisle 4. Scanners roam to the loading bay and slow down.
    priority: high
    site: Warehouse
    category: Network
    asset: NW-0051
    author: Site Admin
    age: 22h
    steps:
      - age: 21h55m
        actor: Site Admin
        images:
          - access-point.jpg
  - title: Mail is slow to open attachments
    description: Large PDFs take a minute.
    priority: normal
    site: South office
    category: Software
    author: Service Desk
    age: 7h
  - title: VPN down for the sales team
    description: The client connects, then drops after a few seconds. Other teams are not affected.
    priority: high
    site: HQ
    category: Network
    asset: NW-0030
    author: Service Desk
    age: 100m
    steps:
      - age: 75m
        actor: Service Desk
        comment: Five people so far, all on the new client version.
  - title: Printer jam on second floor
    description: Tray 2 jams on every duplex job.
    priority: normal
    site: HQ
    category: Printing
    asset: PR-0007
    author: Service Desk
    age: 74m
    steps:
      - age: 26m
        actor: Service Desk
        images:
          - printer-jam.jpg
