tickets:
  - title: Move the file shares to the storage server
    description: One department each weekend.
    priority: normal
    site: HQ
    category: Software
    asset: SV-0003
    author: Demo Owner
    assignee: Systems Admin
    age: 17d
    steps:
      - age: 10d
        actor: Systems Admin
        comment: Finance and Purchasing are done.
      - age: 3d
        actor: Systems Admin
        comment: Sales is done. Design is last, with 2 TB.
  - title: Hand scanner trigger sticks
    description: It keeps scanning after release.
    priority: normal
    site: Warehouse
    category: Hardware
    asset: SC-0302
    author: Site Admin
    assignee: Field Technician
    age: 7d3h
    steps:
      - age: 6d
        actor: Field Technician
        comment: Sent to the vendor under the maintenance contract.
      - age: 5d23h
        actor: Field Technician
        cost:
          description: Insured shipping
          quantity: '1'
          unitPrice: '18.40'
  - title: Update the firmware of the office routers
    description: One site at a time, after 18:00.
    priority: normal
    site: North office
    category: Network
    asset: NW-0044
    author: Network Admin
    assignee: Network Admin
    age: 2d2h
    steps:
      - age: 1d
        actor: Network Admin
        comment: South office is done. North office follows tonight.
  - title: UPS asks for a new battery
    description: The self-test failed and the panel shows 14%.
    priority: high
    site: HQ
    category: Hardware
    asset: UP-0001
    author: Systems Admin
    assignee: Systems Admin
    age: 1d2h
    steps:
      - age: 1d1h50m
        actor: Systems Admin
        images:
          - ups-panel.jpg
      - age: 5h10m
        actor: Systems Admin
        cost:
          description: Battery pack
          quantity: '1'
          unitPrice: '289.00'
      - age: 5h
        actor: Systems Admin
        comment: The battery arrives tomorrow morning.
  - title: Cracked display on loan laptop
    description: It came back from a trade fair like this. It still works on an external monitor.
    priority: normal
    site: North office
    category: Hardware
    asset: LT-0418
    author: Site Admin
    assignee: Demo Owner
    age: 5h
    steps:
      - age: 4h55m
        actor: Site Admin
        images:
          - laptop-display.jpg
      - age: 3h10m
        actor: Demo Owner
        comment: Asked Acme whether the lease covers the repair.
  - title: Core switch drops uplink every few minutes
    description: Port 5 turns amber and the scanners lose their connection.
    priority: critical
    site: Warehouse
    category: Network
    asset: NW-0042
    author: Demo Owner
    age: 67m
    steps:
      - age: 61m
        actor: Demo Owner
        assignee: Network Admin
      - age: 30m
        actor: Network Admin
        attachments:
          - switch-log.txt
      - age: 14m
        actor: Network Admin
        cost:
          description: Patch cable 3 m
          quantity: '2'
          unitPrice: '12.50'
      - age: 13m
        actor: Network Admin
        cost:
          description: Cable ties
          quantity: '1'
          unitPrice: '5.00'
      - age: 10m
        actor: Network Admin
        comment: Swapped the patch cable. Watching the port for ten minutes.
      - age: 4m
        actor: Network Admin
        images:
          - switch-ports.jpg
          - asset-label.jpg
          - ups-panel.jpg
