<?xml version="1.0" encoding="utf-8"?>
<!-- A self-hosted server often has a certificate from a company CA that is installed on the device. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
